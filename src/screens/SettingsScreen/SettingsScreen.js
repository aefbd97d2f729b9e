import { useState } from 'react'
import { ScrollView } from 'react-native'
import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { AppBar, ListRow, Screen, SwitchRow } from '../../components'
import { useServices } from '../../hooks'
import { describeBytes, LANGUAGE_NAMES } from '../../i18n'
import { selectSettings, settingsChanged } from '../../redux'
import { readableColumn } from '../../theme'
import ChoiceRow from './ChoiceRow'
import Reception from './Reception'
import Section from './Section'

const THEME_CHOICES = ['system', 'dark', 'light']

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { files } = useServices()
  const { keepAwake } = useSelector(selectSettings)
  const [usedBytes] = useState(files.getUsedBytes)

  const themeChoices = THEME_CHOICES.map((value) => ({
    value,
    title: t(`settings.themes.${value}`),
  }))
  const languageChoices = Object.entries({
    system: t('settings.systemLanguage'),
    ...LANGUAGE_NAMES,
  })

  return (
    <Screen appBar={<AppBar title={t('settings.title')} onBack={navigation.goBack} />}>
      <ScrollView contentContainerStyle={readableColumn}>
        <Section title={t('settings.display')}>
          <ChoiceRow setting="theme" icon="theme-light-dark" choices={themeChoices} />
          <ChoiceRow
            setting="language"
            icon="translate"
            choices={languageChoices.map(([value, title]) => ({ value, title }))}
          />
          <SwitchRow
            icon="white-balance-sunny"
            title={t('settings.keepAwake')}
            description={t('settings.keepAwakeHelp')}
            isOn={keepAwake}
            onChange={(isOn) => dispatch(settingsChanged({ keepAwake: isOn }))}
          />
        </Section>
        <Section title={t('settings.data')}>
          <ListRow
            icon="shield-lock-outline"
            title={t('settings.dataNote')}
            description={t('settings.dataNoteHelp')}
          />
          <ListRow
            icon="filmstrip"
            title={t('settings.space')}
            description={describeBytes(t, usedBytes)}
          />
        </Section>
        <Section title={t('settings.about')}>
          <ListRow
            icon="information-outline"
            title={t('settings.version')}
            description={Constants.expoConfig.version}
          />
          <ListRow
            icon="fencing"
            title={t('settings.boxes')}
            description={t('settings.boxesHelp')}
          />
          <Reception />
        </Section>
      </ScrollView>
    </Screen>
  )
}

export default SettingsScreen
