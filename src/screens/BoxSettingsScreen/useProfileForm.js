import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { MAX_LABEL_LENGTH, getStripNumber } from '../../boxes'
import { getBoxName } from '../../i18n'
import {
  checkWatchCapacity,
  saveProfile,
  selectColourOnWatch,
  selectIsWatched,
  selectListedIds,
  selectProfileColour,
  selectProfiles,
} from '../../redux'
import { foldText, validateName, normalizeText } from '../../text'

/** A box's profile as it is being edited. Only the fields that the user touched are held here. */
export default function useProfileForm(boxId) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const profiles = useSelector(selectProfiles)
  const listedIds = useSelector(selectListedIds)
  const colourOnWatch = useSelector((state) => selectColourOnWatch(state, boxId))
  const [edits, setEdits] = useState({})

  const ownName = getStripNumber(boxId) === null ? '' : getBoxName(t, boxId)
  const saved = {
    label: profiles[boxId]?.stripLabel ?? ownName,
    colour: useSelector((state) => selectProfileColour(state, boxId)),
    targetScore: profiles[boxId]?.targetScore ?? null,
    watched: useSelector((state) => selectIsWatched(state, boxId)),
  }
  const isNewlyWatched = edits.watched && !saved.watched
  const values = { ...saved, ...(isNewlyWatched && { colour: colourOnWatch }), ...edits }
  const isRelabelled = values.label !== saved.label

  const isDuplicate = [...listedIds, ...Object.keys(profiles)].some(
    (id) =>
      id !== boxId &&
      foldText(getBoxName(t, id, profiles[id]?.stripLabel)) === foldText(values.label),
  )

  return {
    values,
    isDuplicate,
    isDirty: !shallowEqual(values, saved),
    errorCode: isRelabelled ? validateName(values.label, MAX_LABEL_LENGTH) : null,

    editValues(changes) {
      if (changes.watched && !dispatch(checkWatchCapacity(boxId))) return
      setEdits((earlier) => ({ ...earlier, ...changes }))
    },

    saveValues() {
      const { label, ...changes } = values
      if (isRelabelled) changes.stripLabel = normalizeText(label)
      dispatch(saveProfile(boxId, { ...changes, isColourChosen: true }))
    },
  }
}
