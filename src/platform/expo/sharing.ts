import * as MailComposer from 'expo-mail-composer'
import { shareAsync } from 'expo-sharing'

import type { Sharing } from '../platform'

export const expoSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  canComposeMail: () => MailComposer.isAvailableAsync(),
  async composeMail({ attachmentUri, ...message }) {
    await MailComposer.composeAsync({ ...message, attachments: [attachmentUri] })
  },
}
