import * as z from 'zod'

import type { SellerProfile, Settings } from '@/db/schema'
import { optionalGstinSchema } from '@/lib/gstin'
import { createOptionalTextSchema, createRequiredTextSchema, failWith } from '@/lib/validation'

export const MAX_BUSINESS_NAME_LENGTH = 100
export const MAX_ADDRESS_LENGTH = 300
export const MAX_BANK_DETAILS_LENGTH = 300
export const MAX_UPI_ID_LENGTH = 100

const OPTIONAL_UPI_ID_PATTERN = /^([\w.-]{2,}@[A-Za-z][A-Za-z0-9.]+)?$/

export const EMPTY_SELLER_PROFILE: SellerProfile = {
  name: '',
  gstin: '',
  address: '',
  isComposition: false,
  upiId: '',
  bankDetails: '',
  hasSpecialRates: false,
}

export function getSellerProfile(settings: Settings): SellerProfile {
  return settings.seller ?? EMPTY_SELLER_PROFILE
}

export const sellerProfileSchema: z.ZodType<SellerProfile, SellerProfile> = z
  .object({
    name: createRequiredTextSchema(MAX_BUSINESS_NAME_LENGTH, 'nameRequired'),
    gstin: optionalGstinSchema,
    address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
    isComposition: z.boolean(),
    upiId: createOptionalTextSchema(MAX_UPI_ID_LENGTH).regex(
      OPTIONAL_UPI_ID_PATTERN,
      failWith('upiIdInvalid'),
    ),
    bankDetails: createOptionalTextSchema(MAX_BANK_DETAILS_LENGTH),
    hasSpecialRates: z.boolean(),
  })
  .refine(({ gstin, address }) => gstin === '' || address !== '', {
    ...failWith('addressRequired'),
    path: ['address'],
  })
  // The composition scheme is open only to registered sellers.
  .transform((seller) => ({
    ...seller,
    isComposition: seller.isComposition && seller.gstin !== '',
  }))
