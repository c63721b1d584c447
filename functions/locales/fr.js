export const fr = {
  push: {
    titles: {
      arrive: (name, place) => `Arrivée de ${name} : ${place}`,
      leave: (name, place) => `${name} a quitté ${place}`,
      sos: (name) => `${name} a envoyé un SOS`,
      accepted: (name) => `${name} a rejoint votre cercle`,
      lowBattery: (name) => `La batterie de ${name} est faible`,
    },
    body: "Touchez pour ouvrir Porchlight.",
    sosBody: "Touchez pour prendre de ses nouvelles. Les secours n’ont pas été appelés.",
  },
  invite: {
    title: "On vous invite dans un cercle",
    summary:
      "Avec Porchlight, famille et amis se voient sur une carte privée. Personne ne voit votre position tant que vous ne choisissez pas de la partager.",
    openApp: "Ouvrir dans Porchlight",
    install: [
      "Pas encore l’application ?",
      "Installez Porchlight, créez votre compte, puis saisissez ce code.",
    ],
  },
  notFound: {
    title: "Ce lien ne fonctionne pas",
    summary: "Vérifiez que vous avez copié le lien en entier, ou demandez une nouvelle invitation.",
  },
  privacy: {
    title: "Confidentialité et sécurité",
    summary:
      "Seules les personnes que vous choisissez voient votre position, et vous pouvez changer d’avis à tout moment. Porchlight ne contient ni publicité ni mesure d’audience.",
    sections: {
      account: [
        "Votre compte",
        "Nous conservons votre adresse e-mail, votre nom, votre langue, vos proches, leurs surnoms, vos choix de partage et vos lieux, ainsi que les identifiants servant à envoyer des notifications à vos téléphones.",
      ],
      location: [
        "Votre position",
        "Pendant le partage, y compris en arrière-plan, nous ne gardons que votre dernière position, avec son heure, sa précision et l’état de la batterie. Il n’y a aucun historique des trajets. La pause efface cette position, sauf si votre SOS est actif. Si vous êtes hors ligne, la pause prend effet une fois en ligne avec Porchlight ouvert.",
      ],
      alerts: [
        "Alertes",
        "Les personnes qui vous voient peuvent être alertées quand vous arrivez dans leurs lieux ou les quittez, ou quand votre batterie est faible. L’application vous montre ces lieux. Pour chacun, nous gardons votre présence et la dernière alerte. Les alertes reçues ne contiennent pas de coordonnées et sont effacées après environ 30 jours.",
      ],
      sos: [
        "SOS",
        "Un SOS montre votre position à ses destinataires pendant 60 minutes ou jusqu’à son annulation, même en pause. Sa notification contient votre position. Nous gardons les heures et les destinataires de votre dernier SOS. Il ne contacte jamais les secours.",
      ],
      invitations: [
        "Invitations",
        "Toute personne ayant votre code peut voir votre nom dans l’application. Un numéro de téléphone n’est conservé que sur votre invitation et ne sert jamais à rechercher quelqu’un. Les invitations sont valables 7 jours et effacées après environ 30 jours.",
      ],
      visibility: [
        "Ce que les autres peuvent remarquer",
        "Si vous faites une pause ou désactivez une personne, elle voit « En pause », sans que l’application lui en donne la raison. Si vous la retirez, elle ne reçoit aucune notification, mais vous disparaissez de son cercle.",
      ],
      device: [
        "Sur votre téléphone",
        "Une copie de votre cercle, de vos lieux et de vos alertes récentes, pour les voir hors ligne. Elle est effacée quand vous vous déconnectez du compte. Elle contient la dernière position de chacun.",
      ],
      processors: [
        "Qui traite vos données",
        "Les comptes et les données sont stockés chez Google Firebase. Ils ne sont pas chiffrés de bout en bout. Les notifications passent par notre relais et par Apple ou Google. Les cartes et les recherches d’adresse proviennent d’Apple ou de Google, qui reçoivent les coordonnées ou l’adresse concernées.",
      ],
    },
    contact: [
      "Vos choix",
      "Vous pouvez exporter vos données ou supprimer votre compte dans les réglages de l’application. Pour toute autre demande, écrivez-nous.",
    ],
  },
  deletion: {
    title: "Supprimer votre compte",
    summary:
      "La suppression de votre compte Porchlight est définitive. Elle ne peut pas être annulée.",
    inApp: [
      "Dans l’application",
      "Ouvrez les réglages, choisissez « Supprimer le compte » et saisissez DELETE. La suppression commence aussitôt.",
    ],
    byEmail: [
      "Sans l’application",
      "Écrivez-nous depuis l’adresse e-mail de votre compte pour demander sa suppression.",
    ],
    erased: [
      "Ce qui est effacé",
      "Vos identifiants, votre profil, votre position, vos liens avec vos proches, vos invitations, vos lieux et vos alertes, y compris celles que d’autres ont reçues à votre sujet.",
    ],
    retained: [
      "Ce qui reste peu de temps",
      "Votre numéro de compte aléatoire est gardé environ un jour, pour que vos autres appareils ne puissent rien recréer. Les journaux techniques de notre hébergeur expirent séparément. Les notifications déjà reçues restent sur les téléphones jusqu’à leur effacement.",
    ],
  },
};
