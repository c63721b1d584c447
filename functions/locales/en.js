export const en = {
  push: {
    titles: {
      arrive: (name, place) => `${name} arrived at ${place}`,
      leave: (name, place) => `${name} left ${place}`,
      sos: (name) => `${name} sent an SOS`,
      accepted: (name) => `${name} joined your circle`,
      lowBattery: (name) => `${name}’s battery is low`,
    },
    body: "Tap to open Porchlight.",
    sosBody: "Tap to check on them. Emergency services have not been called.",
  },
  invite: {
    title: "You’re invited to a circle",
    summary:
      "Porchlight lets family and friends see each other on a private map. No one sees your location until you choose to share it.",
    openApp: "Open in Porchlight",
    install: [
      "Don’t have the app yet?",
      "Install Porchlight, create your account, then enter this code.",
    ],
  },
  notFound: {
    title: "This link doesn’t work",
    summary: "Check that you copied the whole link, or ask for a new invitation.",
  },
  privacy: {
    title: "Privacy and safety",
    summary:
      "No one sees your location unless you chose them, and you can change your mind at any time. Porchlight has no ads and no analytics.",
    sections: {
      account: [
        "Your account",
        "We store your email address, name, language, connections, nicknames, sharing choices and saved places, and the identifiers that send notifications to your phones.",
      ],
      location: [
        "Your location",
        "While you share, also in the background, we keep only your latest position with its time, accuracy and battery status. There is no route history. Pausing erases that position, unless your SOS is active. If you’re offline, a pause takes effect once you’re online with Porchlight open.",
      ],
      alerts: [
        "Alerts",
        "People who can see you can get alerts when you arrive at or leave their places, or when your battery is low. The app shows you those places. For each, we keep whether you are there and the latest alert. Inbox alerts hold no coordinates and are erased after about 30 days.",
      ],
      sos: [
        "SOS",
        "An SOS shows your location to its recipients for 60 minutes or until you cancel, even while you are paused. Its notification includes your position. We keep the times and recipients of your latest SOS. It never contacts emergency services.",
      ],
      invitations: [
        "Invitations",
        "Anyone with your code can see your name in the app. A phone number is kept only on your invitation and is never used to find anyone. Invitations work for 7 days and are erased after about 30.",
      ],
      visibility: [
        "What others can notice",
        "If you pause or switch someone off, they see “Paused”, and the app does not tell them which it was. If you remove someone, they get no notification, but you disappear from their circle.",
      ],
      device: [
        "On your phone",
        "A copy of your circle, places and recent alerts, so they show offline. Signing out erases it. It includes people’s last locations.",
      ],
      processors: [
        "Who handles your data",
        "Accounts and data are stored with Google Firebase. They are not end-to-end encrypted. Notifications pass through our relay and Apple or Google. Maps and address lookups come from Apple or Google, who receive the coordinates or address involved.",
      ],
    },
    contact: [
      "Your choices",
      "You can export your data or delete your account in the app’s Settings. For anything else, write to us.",
    ],
  },
  deletion: {
    title: "Delete your account",
    summary: "Deleting your Porchlight account is permanent. It can’t be undone.",
    inApp: [
      "In the app",
      "Open Settings, choose “Delete account” and type DELETE. Deletion starts right away.",
    ],
    byEmail: [
      "Without the app",
      "Write to us from the email address of your account and ask us to delete it.",
    ],
    erased: [
      "What is erased",
      "Your sign-in, profile, location, connections, invitations, places and alerts, including alerts about you in other people’s inboxes.",
    ],
    retained: [
      "What remains for a short time",
      "Your random account number stays for about a day, so that your other devices can’t bring anything back. Our host’s technical logs expire separately. Notifications already delivered stay on people’s phones until cleared.",
    ],
  },
};
