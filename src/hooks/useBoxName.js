import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { getBoxName } from '../i18n'
import { selectConfirmedProfile } from '../redux'

export default function useBoxName(boxId) {
  const { t } = useTranslation()
  const stripLabel = useSelector((state) => selectConfirmedProfile(state, boxId)?.stripLabel)
  return useMemo(
    () => (boxId ? getBoxName(t, boxId, stripLabel) : t('recorder.noBox')),
    [t, boxId, stripLabel],
  )
}
