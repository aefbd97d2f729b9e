import { fireEvent, screen } from '@testing-library/react-native'
import { launchApp } from '../support/launchApp'
import { getButton, pressButtons, renderApp } from '../support/renderApp'
import { storeRecordings } from '../support/storedRecordings'

async function openDetails(fields) {
  await storeRecordings(
    { title: 'Semi', ...fields },
    { leftName: 'Novak', rightName: 'Maya' },
    { leftName: 'MAYA', rightName: 'Chen' },
  )
  await renderApp()
  await pressButtons('Library', /^Semi/, 'More options', 'Edit details')
}

function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text)
}

async function saveAndReadBack() {
  await pressButtons('Save')
  return (await launchApp()).getRecordings()[0]
}

test('names and scores are entered as the picture shows them, and stored by the box sides', async () => {
  await openDetails({ swapped: true })
  fillFields({ 'Left fencer': '  Zoé ', 'Left score': '5', 'Right score': '3' })
  expect(await saveAndReadBack()).toMatchObject({
    leftName: null,
    rightName: 'Zoé',
    finalLeft: 3,
    finalRight: 5,
  })
})

test('every field can be left empty', async () => {
  await openDetails()
  fillFields({ Title: ' ', 'Left score': '', 'Right score': '' })
  expect(await saveAndReadBack()).toMatchObject({ title: '', finalLeft: null, finalRight: null })
})

test('an entered score is no longer partial', async () => {
  await openDetails({ isScorePartial: true })
  fillFields({ 'Left score': '5' })
  expect(await saveAndReadBack()).toMatchObject({ finalLeft: 5, isScorePartial: false })
})

test.each(['', '100', '-1', '2.5'])(
  'a left score of %j is refused with a message',
  async (text) => {
    await openDetails()
    fillFields({ 'Left score': text })
    expect(screen.getByText(/^Enter both scores/)).toBeOnTheScreen()
    expect(getButton('Save')).toBeDisabled()
  },
)

test('earlier names are suggested once each, the most recent first', async () => {
  await openDetails()
  const chips = screen.getAllByRole('button', { name: /^Left fencer: / })
  expect(chips.map((chip) => chip.props.accessibilityLabel.split(': ')[1])).toEqual([
    'Novak',
    'Maya',
    'Chen',
  ])
})
