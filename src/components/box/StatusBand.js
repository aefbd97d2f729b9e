import { StyleSheet, Text, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { getTimestampMs } from '../../clock'
import { useBox, usePolled } from '../../hooks'
import { describeAge } from '../../i18n'
import { estimateTextEms } from '../../scoreboard'
import { row, typefaces } from '../../theme'
import Icon from '../controls/Icon'
import { MIN_BAR_FONT_SIZE } from './tileMetrics'

export const STATUS_ICONS = {
  check: 'alert',
  finished: 'flag-checkered',
  break: 'pause-circle',
  time: 'timer-sand-complete',
  last: 'history',
  idle: 'clock-outline',
  sleeping: 'sleep',
  fading: 'signal-cellular-1',
  lost: 'signal-off',
  unconfirmed: 'help-circle',
}

const ICON_AND_PADDING_EMS = 1.5
const MIN_SUFFIX_SCALE = 0.55

const Band = ({ status: { kind, text }, suffix, width, height, maxFontSize }) => {
  const { background, foreground: color } = useTheme().colors.status[kind]
  const textEms = estimateTextEms(text) + ICON_AND_PADDING_EMS
  const suffixEms = suffix ? estimateTextEms(` · ${suffix}`) : 0
  // The suffix shrinks before the status does.
  const fontSize = Math.max(
    Math.min(maxFontSize, width / (textEms + suffixEms * MIN_SUFFIX_SCALE)),
    MIN_BAR_FONT_SIZE,
  )

  return (
    <View
      testID="box-status"
      style={[styles.band, { width, height, gap: fontSize / 4, backgroundColor: background }]}
    >
      <Icon name={STATUS_ICONS[kind]} size={fontSize} color={color} />
      <Text numberOfLines={1} allowFontScaling={false} style={[styles.text, { fontSize, color }]}>
        <Text>{text}</Text>
        {suffix && (
          <Text style={{ fontSize: Math.min(fontSize, (width - textEms * fontSize) / suffixEms) }}>
            {' · '}
            <Text>{suffix}</Text>
          </Text>
        )}
      </Text>
    </View>
  )
}

const selectSilentSinceMs = ({ silentSinceMs }) => silentSinceMs

const SilenceBand = ({ boxId, isVerbose, ...bandProps }) => {
  const { t } = useTranslation()
  const silentSinceMs = useBox(boxId, selectSilentSinceMs)
  const timestampMs = usePolled(getTimestampMs)
  const age = silentSinceMs === null ? undefined : describeAge(t, timestampMs - silentSinceMs)
  const sentence = t(age ? 'box.lastHeard' : 'box.notHeard', { age })
  return <Band {...bandProps} suffix={isVerbose ? sentence : age} />
}

/** A box's status as a full-width band, with its own icon and colour. */
const StatusBand = (props) => {
  const { kind, suffix } = props.status
  const isSilent = kind === 'lost' || kind === 'fading'
  return isSilent ? <SilenceBand key={kind} {...props} /> : <Band {...props} suffix={suffix} />
}

const styles = StyleSheet.create({
  band: { ...row, justifyContent: 'center' },
  text: { ...typefaces.condensed, flexShrink: 1 },
})

export default StatusBand
