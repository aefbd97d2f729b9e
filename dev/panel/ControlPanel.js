import { useEffect, useReducer, useState } from 'react'
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native'
import { themes } from '../../src/theme'
import { controlGroups } from './controls'

const { colors } = themes.dark

const ControlPanel = ({ hall }) => {
  const [box, setBox] = useState(hall.boxes[0])
  const [, refresh] = useReducer((count) => count + 1, 0)

  useEffect(() => {
    const timer = setInterval(refresh, 1000)
    return () => clearInterval(timer)
  }, [])

  const nextStrip = Math.max(0, ...hall.boxes.map(({ strip }) => strip)) + 1
  const strips = [
    ...hall.boxes.map((other) => ({
      label: other.strip,
      isOn: other === box,
      run: () => setBox(other),
    })),
    { label: 'New', run: () => setBox(hall.addBox({ strip: nextStrip })) },
  ]

  function press({ run }) {
    run()
    refresh()
  }

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Text style={styles.help}>
        Pick a strip, then be its referee. The app hears only the adverts that these boxes send.
      </Text>
      {[{ title: 'Strip', controls: strips }, ...controlGroups(hall, box)].map(
        ({ title, controls }) => (
          <View key={title}>
            <Text style={styles.title}>{title}</Text>
            <View role="group" aria-label={title} style={styles.buttons}>
              {controls.map((control, index) => (
                <Pressable
                  key={index}
                  role="button"
                  onPress={() => press(control)}
                  style={({ pressed }) => [styles.button, (pressed || control.isOn) && styles.on]}
                >
                  <Text style={styles.label}>{control.label}</Text>
                </Pressable>
              ))}
            </View>
          </View>
        ),
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  panel: { gap: 12, padding: 14, paddingTop: 4 },
  help: { fontSize: 13, color: colors.onSurfaceVariant },
  title: { marginBottom: 5, fontSize: 11, textTransform: 'uppercase', color: colors.primary },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  button: { minWidth: 38, padding: 9, borderRadius: 8, backgroundColor: colors.outlineVariant },
  on: { backgroundColor: colors.toast },
  label: { fontSize: 13, textAlign: 'center', color: colors.onSurface },
})

export default ControlPanel
