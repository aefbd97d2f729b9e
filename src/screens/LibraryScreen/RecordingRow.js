import { memo } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Icon } from '../../components'
import { useServices } from '../../hooks'
import { describeMoment } from '../../i18n'
import { formatFinalScore } from '../../recordings'
import { selectTagsById } from '../../redux'
import { centred, dividedRow, GUTTER, row, themedStyles, typefaces } from '../../theme'
import { formatDuration } from '../../time'

/** The icon lies under the picture, so it shows when there is none or it fails to load. */
const Thumbnail = ({ name }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const { files } = useServices()
  return (
    <View style={styles.thumbnail}>
      <Icon name="fencing" size={32} color={colors.onSurfaceVariant} />
      {name && (
        <Image
          source={{ uri: files.getUri(name) }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const RecordingRow = ({ recording }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const tagsById = useSelector(selectTagsById)

  const { id, title, stripLabel, weapon, boxId } = recording
  const score = formatFinalScore(recording)
  const tagNames = recording.tagIds.map((tagId) => tagsById[tagId].name)
  const details = [
    describeMoment(t, recording.startedAt),
    stripLabel !== title && stripLabel,
    weapon && t(`box.weapon.${weapon}`),
    !boxId && t('recorder.noBox'),
    formatDuration(recording.durationMs),
  ].filter(Boolean)

  return (
    <TouchableRipple
      testID="recording-row"
      role="button"
      aria-label={[title, score, ...details, ...tagNames].filter(Boolean).join(', ')}
      style={styles.ground}
      onPress={() => navigation.navigate('Recording', { id })}
    >
      <View style={styles.row}>
        <Thumbnail name={recording.thumbUri} />
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Text style={styles.score}>{score}</Text>
          </View>
          <Text variant="bodySmall" style={styles.details}>
            {details.join(' · ')}
          </Text>
          <View style={styles.tags}>
            {tagNames.map((name) => (
              <Text key={name} variant="bodySmall" numberOfLines={1} style={styles.tag}>
                {name}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </TouchableRipple>
  )
}

const useStyles = themedStyles((colors) => ({
  ground: dividedRow(colors),
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 14 },
  thumbnail: {
    ...centred,
    width: 96,
    height: 68,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  words: { flex: 1, gap: 3 },
  heading: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  score: { ...typefaces.digits, fontSize: 22, lineHeight: 24 },
  details: { color: colors.onSurfaceVariant },
  tags: { ...row, flexWrap: 'wrap', gap: 4, marginTop: 2 },
  tag: {
    ...typefaces.medium,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
}))

export default memo(RecordingRow)
