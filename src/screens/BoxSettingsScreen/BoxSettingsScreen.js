import { useRef, useState } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Portal, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { MAX_LABEL_LENGTH, MAX_WATCHED } from '../../boxes'
import {
  ActionButton,
  AppBar,
  ConfirmDialog,
  Icon,
  ListRow,
  NameField,
  Screen,
  SwitchRow,
  TargetScoreDialog,
} from '../../components'
import { useBoxName, useRouteBoxId } from '../../hooks'
import { profileForgotten, selectProfile, selectWatchedIds } from '../../redux'
import { GUTTER, readableColumn } from '../../theme'
import ColourPicker from './ColourPicker'
import Preview from './Preview'
import useProfileForm from './useProfileForm'

const BoxSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const boxId = useRouteBoxId()
  const name = useBoxName(boxId)
  const hasProfile = useSelector((state) => Boolean(selectProfile(state, boxId)))
  const otherWatchedCount = useSelector(selectWatchedIds).filter((id) => id !== boxId).length
  const { values, errorCode, isDuplicate, isDirty, editValues, saveValues } = useProfileForm(boxId)
  const [dialog, setDialog] = useState(null)
  const isDone = useRef(false)

  usePreventRemove(isDirty, ({ data }) =>
    isDone.current ? navigation.dispatch(data.action) : setDialog('discard'),
  )

  function closeScreen(beforeClose) {
    beforeClose?.()
    isDone.current = true
    navigation.goBack()
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
      <Screen appBar={<AppBar title={t('boxSettings.title')} onBack={navigation.goBack} />}>
        <ScrollView contentContainerStyle={styles.form} keyboardShouldPersistTaps="handled">
          <View style={styles.group}>
            <Preview boxId={boxId} label={values.label} colour={values.colour} />
            <NameField
              label={t('boxSettings.label')}
              value={values.label}
              onChangeText={(label) => editValues({ label })}
              maxLength={MAX_LABEL_LENGTH}
              errorCode={errorCode}
              warning={isDuplicate ? t('boxSettings.duplicate') : null}
            />
            <ColourPicker chosen={values.colour} onChoose={(colour) => editValues({ colour })} />
          </View>
          <SwitchRow
            title={t('boxSettings.watch')}
            description={t('boxSettings.watchCount', {
              used: otherWatchedCount + Number(values.watched),
              max: MAX_WATCHED,
            })}
            isOn={values.watched}
            onChange={(watched) => editValues({ watched })}
          />
          <ListRow
            title={t('watch.target')}
            description={t(values.targetScore ? 'watch.touches' : 'boxSettings.gridTarget', {
              number: values.targetScore,
            })}
            onPress={() => setDialog('target')}
          >
            <Icon name="chevron-right" color={colors.onSurfaceVariant} />
          </ListRow>
          <View style={styles.group}>
            <ActionButton
              mode="contained"
              label={t('common.save')}
              disabled={Boolean(errorCode)}
              onPress={() => closeScreen(saveValues)}
            />
            {hasProfile && (
              <ActionButton
                isDestructive
                label={t('boxSettings.forget')}
                onPress={() => setDialog('forget')}
              />
            )}
          </View>
        </ScrollView>
      </Screen>

      <Portal>
        {dialog === 'target' && (
          <TargetScoreDialog
            nullTitle={t('boxSettings.gridTarget')}
            chosen={values.targetScore}
            onChoose={(targetScore) => editValues({ targetScore })}
            onClose={() => setDialog(null)}
          />
        )}
        {dialog === 'forget' && (
          <ConfirmDialog
            title={t('boxSettings.forgetQuestion', { name })}
            help={t('boxSettings.forgetHelp')}
            confirmLabel={t('boxSettings.forgetConfirm')}
            onConfirm={() => closeScreen(() => dispatch(profileForgotten(boxId)))}
            onClose={() => setDialog(null)}
          />
        )}
        {dialog === 'discard' && (
          <ConfirmDialog
            title={t('boxSettings.discardQuestion')}
            help={t('boxSettings.discardHelp')}
            confirmLabel={t('boxSettings.discard')}
            onConfirm={closeScreen}
            onClose={() => setDialog(null)}
          />
        )}
      </Portal>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  aboveKeyboard: { flex: 1 },
  form: { ...readableColumn, maxWidth: 520 },
  group: { gap: 12, padding: GUTTER },
})

export default BoxSettingsScreen
