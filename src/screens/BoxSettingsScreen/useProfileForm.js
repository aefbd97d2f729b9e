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

  const defaultName = getStripNumber(boxId) === null ? '' : getBoxName(t, boxId)
  const savedValues = {
    label: profiles[boxId]?.stripLabel ?? defaultName,
    colour: useSelector((state) => selectProfileColour(state, boxId)),
    targetScore: profiles[boxId]?.targetScore ?? null,
    watched: useSelector((state) => selectIsWatched(state, boxId)),
  }
  const isNewlyWatched = edits.watched && !savedValues.watched
  const values = { ...savedValues, ...(isNewlyWatched && { colour: colourOnWatch }), ...edits }
  const isRelabelled = values.label !== savedValues.label

  const isDuplicate = [...listedIds, ...Object.keys(profiles)].some(
    (id) =>
      id !== boxId &&
      foldText(getBoxName(t, id, profiles[id]?.stripLabel)) === foldText(values.label),
  )

  return {
    values,
    isDuplicate,
    isDirty: !shallowEqual(values, savedValues),
    errorCode: isRelabelled ? validateName(values.label, MAX_LABEL_LENGTH) : null,

    editValues(changes) {
      if (changes.watched && !dispatch(checkWatchCapacity(boxId))) return
      setEdits((previousEdits) => ({ ...previousEdits, ...changes }))
    },

    saveValues() {
      const { label, ...changes } = values
      if (isRelabelled) changes.stripLabel = normalizeText(label)
      dispatch(saveProfile(boxId, { ...changes, isColourChosen: true }))
    },
  }
}
