import { memo } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { Chip } from '../../components'
import { selectTags } from '../../redux'
import { GUTTER } from '../../theme'

const TagFilter = ({ chosenIds, onChange }) => {
  const tags = useSelector(selectTags)

  function toggle(id) {
    onChange(
      chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
    )
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {tags.map(({ id, name }) => (
        <Chip key={id} text={name} isSelected={chosenIds.includes(id)} onPress={() => toggle(id)} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ chips: { gap: 8, paddingHorizontal: GUTTER } })

export default memo(TagFilter)
