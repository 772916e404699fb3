import { customAlphabet } from 'nanoid/non-secure'

const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz'

/** Ids are not secrets. They are short because every index row of `entries` repeats two. */
export const createId: () => string = customAlphabet(ID_ALPHABET, 11)
