import { useIsFocused } from '@react-navigation/native'
import { Portal } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { selectQuestionBoxId } from '../../redux'
import IdentityDialog from '../box/IdentityDialog'

const IdentityQuestion = () => {
  const isFocused = useIsFocused()
  const boxId = useSelector(selectQuestionBoxId)
  return (
    isFocused &&
    boxId && (
      <Portal>
        <IdentityDialog key={boxId} boxId={boxId} />
      </Portal>
    )
  )
}

/** Hosts one screen's dialogs, so that they can use its navigation context. */
const ScreenHost = ({ children }) => (
  <Portal.Host>
    {children}
    <IdentityQuestion />
  </Portal.Host>
)

export default ScreenHost
