import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Appbar, Text, useTheme } from 'react-native-paper'
import { row, themedStyles } from '../../theme'
import IconAction from '../controls/IconAction'

const MAX_TEXT_SCALE = 1.2

/** `actions` are IconAction props. `children` end the bar. */
const AppBar = ({
  title,
  subtitle,
  subtitleStart,
  subtitleEnd,
  onBack,
  actions = [],
  children,
}) => {
  const { t } = useTranslation()
  const { onAppBar } = useTheme().colors
  const styles = useStyles()
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE }

  return (
    <Appbar.Header style={styles.bar}>
      {onBack && (
        <IconAction icon="arrow-left" label={t('common.back')} color={onAppBar} onPress={onBack} />
      )}
      <View style={[styles.heading, !onBack && styles.indented]}>
        <Text role="heading" variant="titleLarge" style={styles.title} {...oneLine}>
          {title}
        </Text>
        <View style={styles.secondLine}>
          {subtitleStart}
          {subtitle && (
            <Text variant="bodySmall" style={styles.subtitle} {...oneLine}>
              {subtitle}
            </Text>
          )}
          {subtitleEnd}
        </View>
      </View>
      {actions.map((action) => (
        <IconAction key={action.icon} color={onAppBar} {...action} />
      ))}
      {children}
    </Appbar.Header>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 56, backgroundColor: colors.appBar },
  heading: { flex: 1, paddingLeft: 4 },
  indented: { paddingLeft: 12 },
  secondLine: { ...row, gap: 6 },
  title: { color: colors.onAppBar, fontSize: 20, lineHeight: 25 },
  subtitle: { flexShrink: 1, color: colors.onAppBarMuted, fontSize: 14 },
}))

export default AppBar
