import { ScrollView, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useDispatch } from 'react-redux'
import { ActionButton, IconAction } from '../../components'
import { editRecording } from '../../redux'
import { GUTTER, readableColumn, row, themedStyles, typefaces } from '../../theme'
import { SECOND } from '../../time'

const NUDGE_STEP_MS = 50
const MAX_NUDGE_MS = SECOND

/** Stands in the touch list's place rather than in a dialog, so that the picture stays in view. */
const SyncPanel = ({ recording: { id, nudgeMs }, onClose }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useDispatch()
  const nudgeTo = (ms) => dispatch(editRecording(id, { nudgeMs: ms }))
  const sign = ['−', '', '+'][Math.sign(nudgeMs) + 1]

  const stepButton = (icon, label, direction) => (
    <IconAction
      icon={icon}
      label={label}
      disabled={nudgeMs * direction >= MAX_NUDGE_MS}
      style={styles.step}
      onPress={() => nudgeTo(nudgeMs + direction * NUDGE_STEP_MS)}
    />
  )

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <View style={styles.line}>
        {stepButton('minus', t('player.earlier'), -1)}
        <Text aria-live="polite" maxFontSizeMultiplier={1.2} style={styles.value}>
          {t('player.syncValue', { sign, seconds: Math.abs(nudgeMs) / SECOND })}
        </Text>
        {stepButton('plus', t('player.later'), 1)}
      </View>
      <Text variant="bodyMedium" style={styles.help}>
        {t('player.syncHelp')}
      </Text>
      <View style={styles.line}>
        <ActionButton label={t('player.reset')} onPress={() => nudgeTo(0)} />
        <ActionButton mode="contained" label={t('common.done')} onPress={onClose} />
      </View>
    </ScrollView>
  )
}

const useStyles = themedStyles((colors) => ({
  panel: { ...readableColumn, gap: 8, padding: GUTTER },
  line: { ...row, flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  step: { backgroundColor: colors.surfaceVariant },
  value: { ...typefaces.digits, minWidth: 96, fontSize: 26, textAlign: 'center' },
  help: { color: colors.onSurfaceVariant, textAlign: 'center' },
}))

export default SyncPanel
