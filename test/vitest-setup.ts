import fc from 'fast-check'
import { afterAll } from 'vitest'

import { deleteTemporaryDirectories } from './support/temporary-directory'

fc.configureGlobal({ seed: 20270110 })

afterAll(deleteTemporaryDirectories)
