import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { AppBar, EmptyState, LibraryGate, OverflowMenu, Screen } from '../../components'
import { selectRecordings } from '../../redux'
import ManageTagsDialog from './ManageTagsDialog'
import RecordingList from './RecordingList'

const LibraryScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const isEmpty = useSelector((state) => selectRecordings(state).length === 0)
  const [isManagingTags, setIsManagingTags] = useState(false)

  const record = {
    icon: 'video-plus',
    label: t('library.recordWithoutBox'),
    onPress: () => navigation.navigate('Recorder', { boxId: null }),
  }
  const manageTags = {
    icon: 'tag-multiple-outline',
    title: t('library.manageTags'),
    onPress: () => setIsManagingTags(true),
  }
  const appBar = (
    <AppBar title={t('library.title')} onBack={navigation.goBack} actions={[record]}>
      <OverflowMenu items={[manageTags]} />
    </AppBar>
  )

  return (
    <Screen appBar={appBar}>
      <LibraryGate>
        {isEmpty ? <EmptyState icon="filmstrip" title={t('library.empty')} /> : <RecordingList />}
      </LibraryGate>
      <Portal>
        {isManagingTags && <ManageTagsDialog onClose={() => setIsManagingTags(false)} />}
      </Portal>
    </Screen>
  )
}

export default LibraryScreen
