import { type PropsWithChildren, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ACCENTS, SPACE } from '@/lib/theme'

import { useAction } from '../hooks/use-action'
import { Card } from '../layout/card'
import { Row } from '../layout/flex'
import { Banner, ErrorBanner } from '../ui/banner'
import { IconCircle } from '../ui/icon-circle'
import { Text } from '../ui/text'
import { Touchable } from '../ui/touchable'
import { Sheet } from './sheet'
import { useSheetControls } from './sheet-provider'

const CHANNEL_ICONS = {
  whatsApp: { icon: 'logo-whatsapp', accent: ACCENTS.green.light },
  sms: { icon: 'chatbubble', accent: ACCENTS.blue.light },
  email: { icon: 'mail', accent: ACCENTS.purple.light },
  shareSheet: { icon: 'share-social', accent: ACCENTS.blue.light },
} as const
type ChannelName = keyof typeof CHANNEL_ICONS

interface SendSheetProps<Channel> extends PropsWithChildren {
  title: string
  channels: readonly Channel[]
  /** Resolves to false when the channel's app is missing. */
  onSend: (channel: Channel) => Promise<boolean>
}

/** Previews what will be sent in `children`, and offers the apps to send it through. */
export function SendSheet<Channel extends ChannelName>({
  title,
  channels,
  onSend,
  children,
}: SendSheetProps<Channel>): ReactNode {
  const { t } = useTranslation()
  const { closeSheet } = useSheetControls()
  const [missingChannels, setMissingChannels] = useState<ChannelName[]>([])
  const lastMissingChannel = missingChannels.at(-1)
  const remainingChannels = channels.filter((channel) => !missingChannels.includes(channel))
  const sending = useAction(async (channel: Channel) => {
    if (await onSend(channel)) closeSheet()
    else setMissingChannels([...missingChannels, channel])
  })

  function getLabel(channel: ChannelName): string {
    return t(`common.channels.${channel}`)
  }

  return (
    <Sheet title={title}>
      <Card isTinted>{children}</Card>
      <ErrorBanner errorCode={sending.errorCode} />
      {lastMissingChannel && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t(
            lastMissingChannel === 'whatsApp' ? 'common.appNotInstalled' : 'common.appNotSetUp',
            { name: getLabel(lastMissingChannel) },
          )}
          message={t(
            remainingChannels.length > 0 ? 'common.chooseOtherChannel' : 'common.noChannelLeft',
          )}
        />
      )}
      <Row>
        {remainingChannels.map((channel) => (
          <Touchable
            key={channel}
            disabled={sending.isPending}
            style={styles.channel}
            onPress={() => sending.run(channel)}
          >
            <IconCircle
              icon={CHANNEL_ICONS[channel].icon}
              accent={CHANNEL_ICONS[channel].accent}
              size={48}
            />
            <Text variant="caption" align="center">
              {getLabel(channel)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  channel: { flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: SPACE.xs },
})
