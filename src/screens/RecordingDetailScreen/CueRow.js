import { memo } from 'react'
import { Text, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { formatScore, getDisplaySide } from '../../boxes'
import { ActionButton, Icon, IconAction } from '../../components'
import { describeCall, describeTouches } from '../../i18n'
import { isLight } from '../../recordings'
import { dividedRow, GUTTER, row, themedStyles, TOUCH_TARGET, typefaces } from '../../theme'
import { formatDuration } from '../../time'
import useMarkStyles, { getMarkStyle } from './useMarkStyles'
import { usePlayback } from './useReview'

const CueActions = ({ review, cue }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const { playback, openShareSheet } = review
  const isLooping = usePlayback(review, (state) => state.isLooping)

  return (
    <View style={styles.actions}>
      <ActionButton
        icon={isLooping ? 'repeat-off' : 'repeat'}
        label={t(isLooping ? 'player.stopLoop' : 'player.loop')}
        onPress={() => playback.toggleLoop(cue)}
      />
      <ActionButton
        icon="crosshairs"
        label={t('player.goToHit')}
        onPress={() => playback.goToHit(cue)}
      />
      <IconAction
        icon="share-variant"
        size={20}
        label={t('player.sendTouch')}
        color={colors.primary}
        onPress={openShareSheet}
      />
    </View>
  )
}

const CueRow = ({ review, cue, isCurrent }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const markStyles = useMarkStyles()
  const { swapped } = review.recording
  const score = formatScore(cue.score, swapped)
  const description = review.pointsOnly
    ? describeCall(t, cue.call, swapped)
    : describeTouches(t, cue, swapped)
  const time = formatDuration(cue.tMs)
  const isRightFirst = getDisplaySide(cue.touches[0].side, swapped) === 'right'
  const followsItsLight = cue.call?.cause === 'light' && !cue.touches.some(isLight)

  return (
    <View style={[styles.background, isCurrent && styles.current]}>
      <TouchableRipple
        testID="touch-row"
        role="button"
        aria-label={[description, score, time].join(', ')}
        onPress={() => review.playback.goToCue(cue)}
      >
        <View style={[styles.row, followsItsLight && styles.indented]}>
          <View style={[styles.marks, isRightFirst && styles.reversed]}>
            {followsItsLight ? (
              <Icon name="subdirectory-arrow-right" size={18} color={colors.onSurfaceVariant} />
            ) : (
              cue.touches.map((touch, index) => (
                <View key={index} style={getMarkStyle(markStyles, touch)} />
              ))
            )}
          </View>
          <Text style={styles.score}>{score}</Text>
          <Text style={[styles.description, isCurrent && typefaces.strong]}>{description}</Text>
          {!followsItsLight && <Text style={styles.time}>{time}</Text>}
        </View>
      </TouchableRipple>
      {isCurrent && <CueActions review={review} cue={cue} />}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  background: dividedRow(colors),
  current: { backgroundColor: colors.primaryContainer },
  row: {
    ...row,
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
    paddingLeft: 10,
    paddingRight: GUTTER,
  },
  indented: { paddingLeft: 32 },
  marks: { ...row, justifyContent: 'center', gap: 3, width: 18 },
  reversed: { flexDirection: 'row-reverse' },
  score: { ...typefaces.digits, minWidth: 54, fontSize: 21, color: colors.onSurface },
  description: { ...typefaces.regular, flex: 1, fontSize: 15, color: colors.onSurface },
  time: { ...typefaces.digits, ...typefaces.regular, fontSize: 14, color: colors.onSurfaceVariant },
  actions: { ...row, flexWrap: 'wrap', justifyContent: 'space-between' },
}))

export default memo(CueRow)
