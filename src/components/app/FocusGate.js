import { useMemo } from 'react'
import { Provider, useStore } from 'react-redux'

function gateByFocus(store, navigation) {
  return {
    ...store,
    subscribe(listener) {
      let isFocused = navigation.isFocused()
      const subscriptions = [
        store.subscribe(() => isFocused && listener()),
        navigation.addListener('blur', () => (isFocused = false)),
        navigation.addListener('focus', () => {
          isFocused = true
          listener()
        }),
      ]
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },
  }
}

/** Keeps store changes from a covered screen, which catches up when it is uncovered. */
const FocusGate = ({ navigation, children }) => {
  const store = useStore()
  const gatedStore = useMemo(() => gateByFocus(store, navigation), [store, navigation])
  return <Provider store={gatedStore}>{children}</Provider>
}

export default FocusGate
