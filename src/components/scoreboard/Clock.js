import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { themedStyles, typefaces } from '../../theme'
import { formatTimer } from '../../time'
import FittedText from './FittedText'
import { CLOCK_DIGITS } from './layout'

const CAPTION = { width: 5.6, height: 1.05 }
const SHORT_PASSIVITY = { width: 4.4, height: 1.05 }
// With room to spare the words stay modest, and the passivity clock gets its full name.
const ROOMY_WIDTH = 200
const ROOMY_LINE = { width: 9, height: 1.35 }

/** The box's one clock, captioned by its `phase`, over the passivity clock. */
const Clock = ({ frames, phase, period, clockMs, passivityMs }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const isRoomy = frames.clock.width >= ROOMY_WIDTH && frames.caption.height >= 18
  const caption = useMemo(() => t(`board.${phase}`, { period }), [t, phase, period])
  const passivity = useMemo(
    () => t(isRoomy ? 'board.passivity' : 'board.passivityShort'),
    [t, isRoomy],
  )

  return (
    <>
      <FittedText
        frame={frames.caption}
        room={isRoomy ? ROOMY_LINE : CAPTION}
        style={styles[`${phase}Caption`]}
      >
        {caption}
      </FittedText>
      <FittedText frame={frames.clock} room={CLOCK_DIGITS} style={styles[`${phase}Clock`]}>
        {formatTimer(clockMs)}
      </FittedText>
      {frames.passivity && passivityMs !== null && (
        <FittedText
          frame={frames.passivity}
          room={isRoomy ? ROOMY_LINE : SHORT_PASSIVITY}
          style={styles.periodCaption}
        >
          {`${passivity} ${formatTimer(passivityMs)}`}
        </FittedText>
      )}
    </>
  )
}

const captionType = { ...typefaces.digits, ...typefaces.strong, textTransform: 'uppercase' }

const useStyles = themedStyles((colors) => ({
  periodCaption: { ...captionType, color: colors.onSurfaceVariant },
  periodClock: { ...typefaces.digits, color: colors.onSurface },
  priorityCaption: { ...captionType, color: colors.warning },
  priorityClock: { ...typefaces.digits, color: colors.warning },
  breakCaption: { ...captionType, color: colors.breakClock },
  breakClock: { ...typefaces.digits, color: colors.breakClock },
}))

export default memo(Clock)
