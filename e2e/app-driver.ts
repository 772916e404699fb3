import { test as baseTest, expect, type Locator, type Page } from '@playwright/test'

/** Drives the browser preview by role and label, as a screen reader would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getControl(role: 'button' | 'radio' | 'tab' | 'switch', name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).first()
  }

  /** Ignores the tabs and screens that are drawn behind the current one. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)')
    return this.page
      .getByText(text, { exact: true })
      .and(exposedElements)
      .filter({ visible: true })
      .first()
  }

  pressButton(name: string | RegExp) {
    return this.getControl('button', name).click()
  }

  chooseOption(name: string | RegExp) {
    return this.getControl('radio', name).click()
  }

  openTab(name: string) {
    return this.getControl('tab', name).click()
  }

  fillField(name: string, text: string) {
    return this.page.getByRole('textbox', { name, exact: true }).fill(text)
  }

  fillSearch(text: string) {
    return this.page.getByRole('searchbox').fill(text)
  }

  async pressDigits(digits: string) {
    for (const digit of digits) await this.pressButton(digit)
  }

  async chooseFile(buttonName: string, name: string, buffer: Buffer) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ])
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer })
  }

  /** Returns the file that the share sheet stand-in shows, and dismisses it. */
  async downloadSharedFile(): Promise<Buffer> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton('Download'),
    ])
    await this.pressButton('Dismiss')
    return Buffer.concat(await (await download.createReadStream()).toArray())
  }

  async loadDataSet(label = 'Load demo') {
    await this.page.goto('/')
    await this.page.getByRole('heading').first().waitFor()
    await this.pressButton('Dev panel')
    await Promise.all([this.page.waitForEvent('load', { timeout: 0 }), this.pressButton(label)])
  }

  async simulateCondition(name: string, option: string) {
    await this.pressButton('Dev panel')
    await this.page.getByLabel(`Simulate ${name}`).selectOption(option)
    await this.pressButton('Dev panel')
  }
}

/** A console error or an uncaught exception fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const errors: string[] = []
    page.on('pageerror', (error) => errors.push(error.message))
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()))
    await provideFixture(new AppDriver(page))
    expect(errors).toEqual([])
  },
})
