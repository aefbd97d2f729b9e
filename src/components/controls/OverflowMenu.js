import { useState } from 'react'
import { ScrollView } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Modal, Portal, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, themedStyles } from '../../theme'
import IconAction from './IconAction'
import ListRow from './ListRow'

/**
 * An app bar menu. `items` are ListRow props, and falsy ones are left out.
 * It is built on Modal, because Paper's Menu closes again if it is opened soon after mounting.
 */
const OverflowMenu = ({ icon = 'dots-vertical', label, items }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const { right } = useSafeAreaInsets()
  const [isOpen, setIsOpen] = useState(false)

  function handleChoice(item) {
    setIsOpen(false)
    item.onPress()
  }

  return (
    <>
      <IconAction
        icon={icon}
        label={label ?? t('common.more')}
        color={colors.onAppBar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Portal>
          <Modal
            visible
            onDismiss={() => setIsOpen(false)}
            overlayAccessibilityLabel={t('common.close')}
            style={[styles.corner, { marginRight: right }]}
            contentContainerStyle={styles.menu}
          >
            <ScrollView role="menu" style={styles.rows}>
              {items.filter(Boolean).map((item) => (
                <ListRow
                  key={item.title}
                  {...item}
                  role="menuitem"
                  onPress={() => handleChoice(item)}
                />
              ))}
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  corner: { alignItems: 'flex-end', justifyContent: 'flex-start', padding: 8 },
  // On a phone, a growing child fills a parent that is sized by its content.
  rows: { flexGrow: 0 },
  menu: {
    minWidth: 220,
    maxWidth: 300,
    maxHeight: '100%',
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.raised,
  },
}))

export default OverflowMenu
