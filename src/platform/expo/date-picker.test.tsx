import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { THEMES } from '@/lib/theme'

import { AndroidDateDialog, IosInlinePicker } from './date-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const props = {
  value: '2027-01-10',
  language: 'en',
  theme: THEMES.light,
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
}

beforeEach(() => jest.clearAllMocks())

it.each([
  ['Android', AndroidDateDialog, DateTimePickerAndroid.open],
  ['iOS', IosInlinePicker, DateTimePicker],
])(
  'reports the local day for a pick just after midnight on %s',
  (_platform, Picker, nativePicker) => {
    render(<Picker {...props} />)
    nativePicker.mock.lastCall[0].onValueChange({}, new Date('2027-04-01T00:30:00+05:30'))
    expect(props.onSelect).toHaveBeenCalledWith('2027-04-01')
  },
)

describe('the Android dialog', () => {
  beforeEach(() => render(<AndroidDateDialog {...props} />))

  it('opens once, however often its handlers change', () => {
    screen.rerender(<AndroidDateDialog {...props} onSelect={jest.fn()} />)
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  it('asks to be dismissed when the app goes to the background', () => {
    const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall
    listener('background')
    expect(props.onDismiss).toHaveBeenCalled()
  })

  it('closes its window when unmounted', () => {
    screen.unmount()
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
  })
})
