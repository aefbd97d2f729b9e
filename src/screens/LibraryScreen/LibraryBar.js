import { memo, useMemo, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { AppBar, OverflowMenu } from '../../components'
import { useServices } from '../../hooks'
import { describeBytes } from '../../i18n'
import ManageTagsDialog from './ManageTagsDialog'

const LibraryBar = ({ recordingCount, onSelect }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { files } = useServices()
  const [isManagingTags, setIsManagingTags] = useState(false)
  const subtitle = useMemo(
    () =>
      recordingCount > 0 &&
      `${t('library.recordings', { count: recordingCount })} · ${describeBytes(t, files.getUsedBytes())}`,
    [t, files, recordingCount],
  )

  const recordAction = {
    icon: 'video-plus',
    label: t('library.recordWithoutBox'),
    onPress: () => navigation.navigate('Recorder', { boxId: null }),
  }
  const menuItems = [
    recordingCount > 0 && {
      icon: 'checkbox-multiple-marked-outline',
      title: t('library.select'),
      onPress: onSelect,
    },
    {
      icon: 'tag-multiple-outline',
      title: t('library.manageTags'),
      onPress: () => setIsManagingTags(true),
    },
  ]

  return (
    <>
      <AppBar
        title={t('library.title')}
        subtitle={subtitle}
        onBack={navigation.goBack}
        actions={[recordAction]}
      >
        <OverflowMenu items={menuItems} />
      </AppBar>
      <Portal>
        {isManagingTags && <ManageTagsDialog onClose={() => setIsManagingTags(false)} />}
      </Portal>
    </>
  )
}

export default memo(LibraryBar)
