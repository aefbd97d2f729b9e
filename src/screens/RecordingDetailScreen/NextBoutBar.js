import { StyleSheet, View } from 'react-native'
import { useNavigation, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components'
import { row } from '../../theme'

/** What a parent does straight after Stop. It is shown only then. */
const NextBoutBar = ({ openDialog }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (!useRoute().params.isJustRecorded) return null
  return (
    <View style={styles.bar}>
      <ActionButton
        mode="tonal"
        label={t('details.title')}
        style={styles.button}
        onPress={() => openDialog({ name: 'editDetails' })}
      />
      <ActionButton
        mode="contained"
        icon="video"
        label={t('recorder.nextBout')}
        style={styles.button}
        onPress={() => navigation.replace('Recorder', { isNextBout: true })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...row, justifyContent: 'center', gap: 8, padding: 6 },
  button: { flexShrink: 1, paddingHorizontal: 16 },
})

export default NextBoutBar
