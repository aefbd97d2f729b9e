import { useTranslation } from 'react-i18next'
import { themedStyles, typefaces } from '../../theme'
import FittedText from './FittedText'

const ROOM = { width: 8.2, height: 1.5 }

/** How late a hit came or how long a whipover touched, written in the lamp that it did not light. */
const HitTime = ({ frame, kind, ms }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <FittedText frame={frame} room={ROOM} style={styles.text}>
      {t(`board.${kind}`, { ms })}
    </FittedText>
  )
}

const useStyles = themedStyles((colors) => ({
  text: { ...typefaces.digits, color: colors.onWell },
}))

export default HitTime
