import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'
import { stripTag } from '../boxes'
import { selectBox, selectSettings } from '../redux'
import useBoxName from './useBoxName'

function selectSummary(state, boxId) {
  const box = selectBox(state, boxId)
  const { kind, value } = stripTag(box, selectSettings(state).targetScore) ?? {}
  const { weapon, leftScore, rightScore } = box.bout ?? {}
  return { presence: box.presence, kind, value, weapon, left: leftScore, right: rightScore }
}

/** A box in words, with the one `sentence` that a screen reader says. The clock is left out. */
export default function useBoxSummary(boxId) {
  const { t } = useTranslation()
  const name = useBoxName(boxId)
  const summary = useSelector((state) => selectSummary(state, boxId), shallowEqual)

  const { presence, kind, value, left, right } = summary
  const weapon = summary.weapon && t(`box.weapon.${summary.weapon}`)
  const status = kind && t(`box.status.${kind}`, { value })
  const score = weapon && t('box.score', { left, right })
  const sentence = [name, weapon, score, status].filter(Boolean).join(', ')
  return { name, weapon, presence, status, sentence }
}
