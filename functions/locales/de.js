export const de = {
  push: {
    titles: {
      arrive: (name, place) => `${name} ist angekommen: ${place}`,
      leave: (name, place) => `${name} hat ${place} verlassen`,
      sos: (name) => `${name} hat ein SOS gesendet`,
      accepted: (name) => `${name} ist deinem Kreis beigetreten`,
      lowBattery: (name) => `Der Akku von ${name} ist fast leer`,
    },
    body: "Tippe, um Porchlight zu öffnen.",
    sosBody: "Tippe, um nachzusehen. Es wurde kein Notruf abgesetzt.",
  },
  invite: {
    title: "Du bist in einen Kreis eingeladen",
    summary:
      "Mit Porchlight sehen sich Familie und Freunde auf einer privaten Karte. Niemand sieht deinen Standort, bevor du ihn teilst.",
    openApp: "In Porchlight öffnen",
    install: [
      "Du hast die App noch nicht?",
      "Installiere Porchlight, erstelle dein Konto und gib dann diesen Code ein.",
    ],
  },
  notFound: {
    title: "Dieser Link funktioniert nicht",
    summary: "Prüfe, ob du den ganzen Link kopiert hast, oder bitte um eine neue Einladung.",
  },
  privacy: {
    title: "Datenschutz und Sicherheit",
    summary:
      "Deinen Standort sieht nur, wen du auswählst, und du kannst das jederzeit ändern. Porchlight enthält weder Werbung noch Nutzungsanalyse.",
    sections: {
      account: [
        "Dein Konto",
        "Wir speichern E-Mail-Adresse, Name, Sprache, Verbindungen, Spitznamen, Freigaben und gespeicherte Orte sowie die Kennungen, über die deine Telefone Mitteilungen erhalten.",
      ],
      location: [
        "Dein Standort",
        "Während du teilst, auch im Hintergrund, speichern wir nur deine letzte Position mit Uhrzeit, Genauigkeit und Akkustand. Es gibt keinen Routenverlauf. Pausieren löscht diese Position, außer dein SOS ist aktiv. Bist du offline, wirkt die Pause erst, wenn du wieder online bist und Porchlight öffnest.",
      ],
      alerts: [
        "Hinweise",
        "Wer dich sehen kann, kann Hinweise erhalten, wenn du an den eigenen Orten ankommst, sie verlässt oder dein Akku fast leer ist. Die App zeigt dir diese Orte. Zu jedem speichern wir, ob du dort bist, und den letzten Hinweis. Hinweise im Eingang enthalten keine Koordinaten und werden nach etwa 30 Tagen gelöscht.",
      ],
      sos: [
        "SOS",
        "Ein SOS zeigt den Empfängern deinen Standort für 60 Minuten oder bis du es beendest, auch während einer Pause. Die Mitteilung enthält deine Position. Wir speichern Zeiten und Empfänger deines letzten SOS. Es setzt nie einen Notruf ab.",
      ],
      invitations: [
        "Einladungen",
        "Wer deinen Code hat, kann deinen Namen in der App sehen. Eine Telefonnummer steht nur auf deiner Einladung und wird nie genutzt, um jemanden zu finden. Einladungen gelten 7 Tage und werden nach etwa 30 Tagen gelöscht.",
      ],
      visibility: [
        "Was andere bemerken können",
        "Wenn du pausierst oder eine Person ausschaltest, sieht sie „Pausiert“, und die App nennt ihr den Grund nicht. Entfernst du eine Person, erhält sie keine Mitteilung, aber du verschwindest aus ihrem Kreis.",
      ],
      device: [
        "Auf deinem Telefon",
        "Eine Kopie deines Kreises, deiner Orte und der letzten Hinweise, damit du sie offline siehst. Abmelden löscht sie. Sie enthält auch die letzten Standorte.",
      ],
      processors: [
        "Wer deine Daten verarbeitet",
        "Konten und Daten liegen bei Google Firebase. Sie sind nicht Ende-zu-Ende-verschlüsselt. Mitteilungen laufen über unseren Server und über Apple oder Google. Karten und Adresssuche stammen von Apple oder Google, die dafür die Koordinaten oder die Adresse erhalten.",
      ],
    },
    contact: [
      "Deine Möglichkeiten",
      "In den Einstellungen der App kannst du deine Daten exportieren oder dein Konto löschen. Bei allem anderen schreib uns.",
    ],
  },
  deletion: {
    title: "Dein Konto löschen",
    summary:
      "Das Löschen deines Porchlight-Kontos ist endgültig. Es lässt sich nicht rückgängig machen.",
    inApp: [
      "In der App",
      "Öffne die Einstellungen, wähle „Konto löschen“ und gib DELETE ein. Das Löschen beginnt sofort.",
    ],
    byEmail: [
      "Ohne die App",
      "Schreib uns von der E-Mail-Adresse deines Kontos und bitte um die Löschung.",
    ],
    erased: [
      "Was gelöscht wird",
      "Anmeldung, Profil, Standort, Verbindungen, Einladungen, Orte und Hinweise, auch Hinweise über dich im Eingang anderer.",
    ],
    retained: [
      "Was kurze Zeit bleibt",
      "Deine zufällige Kontonummer bleibt etwa einen Tag gespeichert, damit deine anderen Geräte nichts wiederherstellen können. Technische Protokolle unseres Anbieters verfallen gesondert. Zugestellte Mitteilungen bleiben auf den Telefonen, bis sie entfernt werden.",
    ],
  },
};
