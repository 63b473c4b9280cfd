export const TERMS_OF_USE = {
  title: 'Terms of use',
  summary: 'What you can expect from Dwindle, and how the Plus subscription works.',
  sections: [
    {
      icon: 'medkit-outline',
      heading: 'Not medical advice',
      paragraphs: [
        'Dwindle is a self-help tool. It does not diagnose or treat anything. Ask a doctor about your health, and call emergency services in an emergency.',
        'Caffeine figures, savings and dates are estimates. Where the label on your can differs, trust the label.',
      ],
    },
    {
      icon: 'card-outline',
      heading: 'Paying for Plus',
      paragraphs: [
        'Your plan, logging, the craving reset, one savings goal, stats, badges and reminders are free. Plus is an optional subscription, sold by the App Store or Google Play at the price shown before you confirm.',
        'New subscribers may get a free trial; the store decides who is eligible. When the trial ends, the store charges your account, and again each period until you cancel.',
      ],
    },
    {
      icon: 'close-circle-outline',
      heading: 'Cancelling and refunds',
      paragraphs: [
        'Cancel any time in your store’s subscription settings, at least 24 hours before the next charge. You keep Plus for the time you have paid for.',
        'Deleting your data or the app does not cancel Plus. Refunds are handled by the store, under its own terms.',
      ],
    },
    {
      icon: 'archive-outline',
      heading: 'If Plus ends',
      paragraphs: [
        'Nothing is deleted. The Coach and trigger analytics lock, extra goals become read-only except the active one, and themes and widgets return to the defaults. It all comes back if you subscribe again.',
      ],
    },
    {
      icon: 'chatbubble-ellipses-outline',
      heading: 'The Coach',
      paragraphs: [
        'The Coach is an AI model, not a person, and it can be wrong. It needs a connection and may limit very frequent messages. You can report any reply from the chat.',
      ],
    },
    {
      icon: 'phone-portrait-outline',
      heading: 'Your records',
      paragraphs: [
        'What you enter is yours. We hold no copy and cannot recover it, so export a backup from Settings before you change phones.',
        'Your store’s licence terms also apply. Nothing here limits your rights under consumer law.',
      ],
    },
  ],
};
