const SYNC_ENDINGS = {
  done: 'Sync finished',
  failed: 'Sync failed',
  stopped: 'Sync was stopped',
  gaveWay: 'Sync gave way to another job',
};

export const help = {
  title: 'Help',
  detail: 'Everyday jobs, and the log for support',
  answers: [
    {
      question: 'How do I add a device?',
      answer:
        'On Devices, tap + if it shows. For a new device, power it, tap Scan QR and point the camera at its label. Then choose the Wi-Fi and type its password. For one that is already on the Wi-Fi, tap Discover.',
    },
    {
      question: 'Why is a device offline?',
      answer:
        'Open it and tap Why? Usually it has lost power, or this phone is on another network. Its history still opens.',
    },
    {
      question: 'The Wi-Fi or its password has changed',
      answer:
        'Open the device, tap Reconfigure Wi-Fi and scan its label. Its name, limits and history stay.',
    },
    {
      question: 'When will I get an alert?',
      answer:
        "Open a device, tap a reading and set Alert limits. Mondev alerts while it is running on the device's network. It tells you of anything else afterwards, once it has synced the device's log.",
    },
    {
      question: "How do I keep a fridge's records?",
      answer:
        'Open the fridge and choose a cold chain profile. Sign Today’s check each morning, and review each alarm with a note. Report makes a PDF of any period, and Reports and audit pack on Devices covers all your units.',
    },
    {
      question: 'What does Incomplete mean?',
      answer:
        'No alarm was seen, but the readings cannot rule one out, as when there is a gap. The reason is shown with it. A sync often fills a gap.',
    },
    {
      question: 'How do I see litres and days left?',
      answer:
        'Open the tank and enter its shape and inside measurements. Days left appears after about three days of readings.',
    },
    {
      question: 'A reading is off',
      answer:
        'Tap the reading, then Adjust reading, and type what a trusted instrument shows. The uncorrected readings are kept too.',
    },
    {
      question: 'How do I get readings into a spreadsheet?',
      answer:
        'Tap a reading, choose a period and export it as CSV. The file is saved to My Files, where you can share it.',
    },
    {
      question: 'How do I move to a new phone?',
      answer:
        'Everything is on this phone only. In Settings, open Backup and restore, make a backup and send it to the new phone. Restore it there.',
    },
  ],
  log: {
    title: 'App log',
    detail: 'What Mondev did, to share with support',
    intro:
      'What Mondev did lately, newest first. It holds serials and addresses, but no password or key.',
    emptyTitle: 'Nothing logged yet',
    emptyText: 'Setup, searches, syncs, updates and errors appear here.',
    share: 'Share with support',
    notShared:
      'The log could not be shared. Check that the phone has free space, then try again.',
    fileName: 'mondev-log.txt',
    head: (version: string) => `Mondev ${version} log`,
    searched: (found: number, answered: number) =>
      `Search ended: ${found} found, ${answered} answered`,
    moved: (address: string) => `Found at a new address, ${address}`,
    syncEnded: (ending: keyof typeof SYNC_ENDINGS, reason?: string) =>
      SYNC_ENDINGS[ending] + (reason ? `: ${reason}` : ''),
  },
};
