import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { boxName } from '../i18n'
import { selectProfile } from '../redux'

export default function useBoxName(boxId) {
  const { t } = useTranslation()
  const stripLabel = useSelector((state) => selectProfile(state, boxId)?.stripLabel)
  return useMemo(() => boxName(t, boxId, stripLabel), [t, boxId, stripLabel])
}
