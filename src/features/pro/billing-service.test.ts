import { beforeEach, describe, expect, it } from 'vitest'

import { unavailableAppStore } from '@/platform/expo/app-store'
import { createFakeAppStore } from '@dev/stand-ins/fake-app-store'
import { createTestBook, NOW } from '@test/support/test-book'

import { createBillingService } from './billing-service'
import { getProStatus, hasProAccess } from './pro-status'
import { getProState } from './pro-store'

async function createBilling(appStore) {
  const book = await createTestBook()
  return createBillingService(appStore, book.write, async () =>
    getProStatus(await book.runQuery(getProState), NOW),
  )
}

it.each([
  ['2027-01-01T10:00:00Z', { kind: 'trial', trialDayCount: 30 }],
  ['2027-01-31T09:59:59Z', { kind: 'trial', trialDayCount: 1 }],
  ['2027-01-31T10:00:00Z', { kind: 'lapsed', trialDayCount: 0 }],
  ['2020-01-01T00:00:00Z', { kind: 'trial', trialDayCount: 30 }],
])('reports at %s the status of a trial started on 1 January at 10:00', (now, expected) => {
  expect(
    getProStatus({ proActive: false, trialStartedAt: '2027-01-01T10:00:00Z' }, new Date(now)),
  ).toEqual(expected)
})

it.each([
  ['free', false],
  ['trial', true],
  ['active', true],
  ['lapsed', false],
])('gives status %s access: %s', (kind, expected) => {
  expect(hasProAccess({ kind })).toBe(expected)
})

describe('with the production store', () => {
  let billing

  beforeEach(async () => {
    billing = await createBilling(unavailableAppStore)
  })

  it('starts the trial', async () => {
    await billing.startTrial()
    expect(await billing.getStatus()).toEqual({ kind: 'trial', trialDayCount: 30 })
  })

  it('refuses a second trial', async () => {
    await billing.startTrial()
    await expect(billing.startTrial()).rejects.toMatchObject({ code: 'trialUsed' })
  })

  it.each(['purchase', 'restore'])('reports the store as unavailable from %s', async (method) => {
    await expect(billing[method]()).rejects.toMatchObject({ code: 'storeUnavailable' })
  })

  it('never grants Pro', async () => {
    await Promise.allSettled([billing.purchase(), billing.restore()])
    expect((await billing.getStatus()).kind).toBe('free')
  })
})

describe('with the fake store', () => {
  it.each([
    ['active', 'active'],
    ['unreachable', 'active'],
    ['lapsed', 'free'],
  ])('after a purchase and store state %s reports %s', async (laterState, expected) => {
    let state = 'lapsed'
    const billing = await createBilling(
      createFakeAppStore(
        () => state,
        () => (state = 'active'),
      ),
    )
    await billing.purchase()
    state = laterState
    expect((await billing.getStatus()).kind).toBe(expected)
  })

  it('reports a refused purchase', async () => {
    const billing = await createBilling(createFakeAppStore(() => 'refused'))
    await expect(billing.purchase()).rejects.toMatchObject({ code: 'purchaseRefused' })
  })
})
