import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'
import { formatScore, getStripNumber, isInRange } from '../boxes'
import { getBoxName } from '../i18n'
import { selectIsUnconfirmed } from '../redux'
import useBox from './useBox'
import useBoxName from './useBoxName'

function selectSummary({ bout, presence, status }) {
  return { presence, status, weapon: bout?.weapon, left: bout?.leftScore, right: bout?.rightScore }
}

function getDisplayedStatus({ presence, status }, isUnconfirmed) {
  if (isUnconfirmed && isInRange(presence)) return { kind: 'unconfirmed' }
  return presence === 'active' ? status : { kind: presence }
}

function describeStatus(t, { kind, score, idleMinutes }, swapped) {
  const minutes = idleMinutes && t('box.minutes', { value: idleMinutes })
  const text = t(`box.status.${kind}`, { minutes, score: score && formatScore(score, swapped) })
  return { kind, text, suffix: kind === 'idle' ? undefined : minutes }
}

/**
 * Returns a box's texts, without its clock. `stripName` is set if a label hides the strip number,
 * `status` is null or `{ kind, text, suffix }`, and `sentence` is for a screen reader.
 */
export default function useBoxSummary(boxId, swapped = false) {
  const { t } = useTranslation()
  const name = useBoxName(boxId)
  const summary = useBox(boxId, selectSummary, shallowEqual)
  const isUnconfirmed = useSelector((state) => selectIsUnconfirmed(state, boxId))

  return useMemo(() => {
    const defaultName = getBoxName(t, boxId)
    const stripName = name !== defaultName && getStripNumber(boxId) !== null ? defaultName : null
    const weapon = summary.weapon && t(`box.weapon.${summary.weapon}`)
    const displayedStatus = getDisplayedStatus(summary, isUnconfirmed)
    const status = displayedStatus && describeStatus(t, displayedStatus, swapped)
    const score = weapon && t('box.score', { left: summary.left, right: summary.right })
    const sentence = [name, stripName, weapon, score, status?.text, status?.suffix]
      .filter(Boolean)
      .join(', ')
    return { name, stripName, weapon, status, sentence }
  }, [t, boxId, name, summary, isUnconfirmed, swapped])
}
