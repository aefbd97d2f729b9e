import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { AppBar, IdentityNotice, RadioBanner, Screen } from '../../components'
import { selectBluetoothState } from '../../redux'
import BoxList from './BoxList'
import PermissionExplanation from './PermissionExplanation'
import ScannerHints from './ScannerHints'

const ScannerScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const isDenied = useSelector(selectBluetoothState) === 'denied'

  const actions = [
    { icon: 'filmstrip', label: t('library.title'), onPress: () => navigation.navigate('Library') },
    { icon: 'cog', label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
  ]

  return (
    <Screen appBar={<AppBar title={t('scanner.title')} actions={actions} />}>
      {isDenied ? (
        <PermissionExplanation />
      ) : (
        <>
          <RadioBanner />
          <IdentityNotice />
          <BoxList />
          <ScannerHints />
        </>
      )}
    </Screen>
  )
}

export default ScannerScreen
