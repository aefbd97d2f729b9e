import { ScrollView, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useDispatch } from 'react-redux'
import { ActionButton, IconAction } from '../../components'
import { MAX_CAMERA_DELAY_MS } from '../../recordings'
import { editRecording } from '../../redux'
import { GUTTER, readableColumn, row, themedStyles, typefaces } from '../../theme'
import { SECOND } from '../../time'

const SYNC_STEP_MS = 50

/** Replaces the touch list instead of opening a dialog, so that the picture stays in view. */
const SyncPanel = ({ recording: { id, nudgeMs }, onClose }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useDispatch()
  const setSyncOffset = (ms) => dispatch(editRecording(id, { nudgeMs: ms }))
  const sign = ['−', '', '+'][Math.sign(nudgeMs) + 1]

  const renderStepButton = (icon, label, direction) => (
    <IconAction
      icon={icon}
      label={label}
      disabled={nudgeMs * direction >= MAX_CAMERA_DELAY_MS}
      style={styles.step}
      onPress={() => setSyncOffset(nudgeMs + direction * SYNC_STEP_MS)}
    />
  )

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <View style={styles.line}>
        {renderStepButton('minus', t('player.earlier'), -1)}
        <Text aria-live="polite" maxFontSizeMultiplier={1.2} style={styles.value}>
          {t('player.syncValue', { sign, seconds: Math.abs(nudgeMs) / SECOND })}
        </Text>
        {renderStepButton('plus', t('player.later'), 1)}
      </View>
      <Text variant="bodyMedium" style={styles.help}>
        {t('player.syncHelp')}
      </Text>
      <View style={styles.line}>
        <ActionButton label={t('player.reset')} onPress={() => setSyncOffset(0)} />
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
