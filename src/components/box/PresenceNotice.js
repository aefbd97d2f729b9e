import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { usePolled } from '../../hooks'
import { selectBox } from '../../redux'
import { RADIUS, themedStyles } from '../../theme'
import { getTimestampMs } from '../../clock'
import { MINUTE, SECOND } from '../../time'

const LastHeard = ({ boxId }) => {
  const { t } = useTranslation()
  const silentSince = useSelector((state) => selectBox(state, boxId).silentSince)
  const silentMs = usePolled(getTimestampMs) - silentSince

  if (silentSince === null) return t('box.heard.never')
  if (silentMs < MINUTE) return t('box.heard.seconds', { value: Math.floor(silentMs / SECOND) })
  return t('box.heard.minutes', { value: Math.floor(silentMs / MINUTE) })
}

/** Says that a board is not live, so that a stale score cannot pass for one that is. */
const PresenceNotice = ({ boxId, isCompact }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const presence = useSelector((state) => selectBox(state, boxId).presence)

  if (presence === 'active') return null
  return (
    <View style={[styles.card, isCompact && styles.compact]}>
      <Text variant={isCompact ? 'titleMedium' : 'headlineMedium'} allowFontScaling={!isCompact}>
        {t(`box.status.${presence}`)}
      </Text>
      {presence !== 'sleeping' && (
        <Text
          variant={isCompact ? 'bodySmall' : 'bodyLarge'}
          allowFontScaling={!isCompact}
          style={styles.detail}
        >
          <LastHeard boxId={boxId} />
        </Text>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    alignItems: 'center',
    paddingHorizontal: 24,
    paddingVertical: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  compact: { paddingHorizontal: 8, paddingTop: 0, paddingBottom: 3 },
  detail: { textAlign: 'center', color: colors.onSurfaceVariant },
}))

export default PresenceNotice
