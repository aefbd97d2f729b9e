import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { Chip, ChipRow } from '../../components'
import { selectTags } from '../../redux'
import { countRecordingsByTag } from './searchIndex'

/** Offers the tags of the recordings that are shown, each with its count. */
const TagFilter = ({ entries, selectedTagIds, onChange }) => {
  const counts = countRecordingsByTag(entries.map(({ recording }) => recording))
  const tags = useSelector(selectTags).filter(
    ({ id }) => id in counts || selectedTagIds.includes(id),
  )

  function toggleTag(id) {
    onChange(
      selectedTagIds.includes(id)
        ? selectedTagIds.filter((otherId) => otherId !== id)
        : [...selectedTagIds, id],
    )
  }

  return (
    <View>
      <ChipRow>
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            text={name}
            count={counts[id]}
            isSelected={selectedTagIds.includes(id)}
            onPress={() => toggleTag(id)}
          />
        ))}
      </ChipRow>
    </View>
  )
}

export default TagFilter
