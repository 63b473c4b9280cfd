import { LIMITS } from '@dwindle/schemas';

export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  summary: 'Dwindle has no account, no advertising and no tracking.',
  sections: [
    {
      icon: 'phone-portrait-outline',
      heading: 'On your phone',
      paragraphs: [
        'Your plan, drinks, notes, cravings, goals, photos and Coach chat are stored on this phone. Your widgets and paired watch get a summary from it.',
        'Reminders are scheduled on the phone. The camera reads barcodes on the phone, and no picture is uploaded. Your records are left out of the phone’s own backups, though an iPhone’s backup can include goal photos and the widgets’ summary.',
      ],
    },
    {
      icon: 'search-outline',
      heading: 'Finding a drink',
      paragraphs: [
        'A catalog search sends what you typed and your market to Dwindle’s server, and a scan sends the barcode. Neither carries a name or identifier, and neither is stored or logged.',
      ],
    },
    {
      icon: 'chatbubble-ellipses-outline',
      heading: 'The Coach',
      paragraphs: [
        `Nothing is sent until you agree. Then your message, the last ${LIMITS.coachHistoryCount} messages and a summary of your plan, stats and top triggers go to Dwindle’s server, which asks an AI model for the reply. The summary holds no notes, goal names or identifiers.`,
        'Dwindle’s server does not store or log the conversation. If you report a reply, it keeps the text of that reply for 30 days.',
      ],
    },
    {
      icon: 'server-outline',
      heading: 'Your IP address',
      paragraphs: [
        'Like any server, ours sees the address a request comes from. It is held in memory to limit repeated requests, and is left out of the logs.',
      ],
    },
    {
      icon: 'card-outline',
      heading: 'Payments',
      paragraphs: [
        'The App Store or Google Play handles payment under its own privacy policy. The app only learns the state of your subscription, never your name or card.',
      ],
    },
    {
      icon: 'trash-outline',
      heading: 'Exporting and deleting',
      paragraphs: [
        'Settings can export your records or delete them all. An export or a share card goes only where you send it. After you delete everything, the app remembers only whether you have had Plus.',
      ],
    },
  ],
};
