import { memo, useDeferredValue } from 'react'
import { Image, Pressable, StyleSheet, Text, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTheme } from 'react-native-paper'
import { Icon } from '../../components'
import { useServices } from '../../hooks'
import { describeFencers, getRecordingStripName, getRecordingTitle } from '../../i18n'
import { formatFinalScore, isPlayable } from '../../recordings'
import { centred, dividedRow, GUTTER, row, themedStyles, typefaces } from '../../theme'
import { formatDuration, formatTimeOfDay } from '../../time'

const Picture = memo(function Picture({ name }) {
  const { colors } = useTheme()
  const { files } = useServices()
  if (!name) return <Icon name="fencing" size={32} color={colors.onSurfaceVariant} />
  return (
    <Image
      source={{ uri: files.getUri(name) }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  )
})

/** A row's text is drawn first. A recycled row hides its old picture until the new one follows. */
const Thumbnail = ({ name }) => useDeferredValue(name, null) === name && <Picture name={name} />

const Checkbox = ({ isSelected }) => {
  const { colors } = useTheme()
  const styles = useStyles()
  const icon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'
  return (
    <View style={styles.checkbox}>
      <Icon name={icon} color={colors.primary} />
    </View>
  )
}

/** `isSelected` is undefined outside selection mode. */
const RecordingRow = ({ recording, tagsById, t, isSelected, onToggle }) => {
  const styles = useStyles()
  const navigation = useNavigation()

  const { id, weapon, isScorePartial } = recording
  const isSelecting = isSelected !== undefined
  const title = getRecordingTitle(t, recording)
  const score = formatFinalScore(recording)
  const tagNames = recording.tagIds.map((tagId) => tagsById[tagId].name)
  const details = [
    formatTimeOfDay(recording.startedAt),
    describeFencers(t, recording),
    getRecordingStripName(t, recording) ?? t('recorder.noBox'),
    weapon && t(`box.weapon.${weapon}`),
    isPlayable(recording) ? formatDuration(recording.durationMs) : t('library.unplayable'),
    isScorePartial && t('library.partialScore'),
  ].filter((text) => text && text !== title)

  return (
    <Pressable
      testID="recording-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[title, score, ...details, ...tagNames].filter(Boolean).join(', ')}
      style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlighted]}
      onPress={() => (isSelecting ? onToggle(id) : navigation.navigate('Recording', { id }))}
      onLongPress={() => onToggle(id)}
    >
      <View style={styles.thumbnail}>
        <Thumbnail name={recording.thumbUri} />
        {isSelecting && <Checkbox isSelected={isSelected} />}
      </View>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text style={styles.score}>{isScorePartial ? `${score}?` : score}</Text>
        </View>
        <Text style={styles.details}>{details.join(' · ')}</Text>
        <View style={styles.tags}>
          {tagNames.map((name, index) => (
            <Text
              key={index}
              numberOfLines={1}
              style={[styles.tag, isSelected && styles.selectedTag]}
            >
              {name}
            </Text>
          ))}
        </View>
      </View>
    </Pressable>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { ...dividedRow(colors), ...row, gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  highlighted: { backgroundColor: colors.primaryContainer },
  thumbnail: {
    ...centred,
    width: 96,
    height: 68,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  checkbox: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: 3,
    borderBottomRightRadius: 10,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 3 },
  heading: { flexDirection: 'row', gap: 8 },
  title: { ...typefaces.strong, flex: 1, fontSize: 17, lineHeight: 24, color: colors.onSurface },
  score: { ...typefaces.digits, fontSize: 22, lineHeight: 24, color: colors.onSurface },
  details: { ...typefaces.regular, fontSize: 13, color: colors.onSurfaceVariant },
  tags: { ...row, flexWrap: 'wrap', gap: 4, marginTop: 2 },
  tag: {
    ...typefaces.medium,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    overflow: 'hidden',
    fontSize: 13,
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  selectedTag: { backgroundColor: colors.surface },
}))

export default memo(RecordingRow)
