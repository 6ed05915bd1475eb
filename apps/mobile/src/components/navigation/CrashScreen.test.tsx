import { fireEvent, render, screen } from '@testing-library/react-native'
import { Try } from 'expo-router/build/views/Try'
import { Text } from 'react-native'
import { CrashScreen } from './CrashScreen'

test('a crash shows neither its message nor a report, and Try again recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const sent = jest.spyOn(globalThis, 'fetch')
  let broken = true
  function Screen() {
    if (broken) throw new Error('a secret lighthouse')
    return <Text>Recovered</Text>
  }

  render(
    <Try catch={CrashScreen}>
      <Screen />
    </Try>
  )
  expect(screen.getByText('Something went wrong')).toBeTruthy()
  expect(screen.queryByText(/lighthouse/)).toBeNull()

  broken = false
  fireEvent.press(screen.getByLabelText('Try again'))
  await screen.findByText('Recovered')
  expect(sent).not.toHaveBeenCalled()
})
