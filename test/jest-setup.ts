import 'react-native-gesture-handler/jestSetup'

import { configure } from '@testing-library/react-native'

import { deleteTemporaryDirectories } from './support/temporary-directory'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))

// Jest has no layout, so FlashList is given a viewport and a row size, as its own Jest set-up does.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}))

configure({ asyncUtilTimeout: 5000 })

afterAll(deleteTemporaryDirectories)
