export const es = {
  push: {
    titles: {
      arrive: (name, place) => `${name} llegó a ${place}`,
      leave: (name, place) => `${name} salió de ${place}`,
      sos: (name) => `${name} envió un SOS`,
      accepted: (name) => `${name} se unió a tu círculo`,
      lowBattery: (name) => `A ${name} le queda poca batería`,
    },
    body: "Toca para abrir Porchlight.",
    sosBody: "Toca para ver cómo está. No se ha llamado a los servicios de emergencia.",
  },
  invite: {
    title: "Te invitaron a un círculo",
    summary:
      "Con Porchlight, familiares y amigos se ven en un mapa privado. Nadie ve tu ubicación hasta que decidas compartirla.",
    openApp: "Abrir en Porchlight",
    install: [
      "¿Aún no tienes la app?",
      "Instala Porchlight, crea tu cuenta e introduce este código.",
    ],
  },
  notFound: {
    title: "Este enlace no funciona",
    summary: "Comprueba que copiaste el enlace completo o pide una invitación nueva.",
  },
  privacy: {
    title: "Privacidad y seguridad",
    summary:
      "Solo ven tu ubicación las personas que elijas, y puedes cambiar de idea en cualquier momento. Porchlight no tiene anuncios ni analíticas.",
    sections: {
      account: [
        "Tu cuenta",
        "Guardamos tu correo, nombre, idioma, conexiones, apodos, opciones para compartir y lugares guardados, además de los identificadores que envían notificaciones a tus teléfonos.",
      ],
      location: [
        "Tu ubicación",
        "Mientras compartes, también en segundo plano, solo guardamos tu última posición con su hora, precisión y estado de la batería. No hay historial de rutas. Al pausar se borra esa posición, salvo que tu SOS esté activo. Si no tienes conexión, la pausa se aplica cuando la recuperes y abras Porchlight.",
      ],
      alerts: [
        "Alertas",
        "Quienes pueden verte pueden recibir alertas cuando llegas a sus lugares o sales de ellos, o cuando te queda poca batería. La app te muestra esos lugares. De cada uno guardamos si estás allí y la última alerta. Las alertas de la bandeja no contienen coordenadas y se borran tras unos 30 días.",
      ],
      sos: [
        "SOS",
        "Un SOS muestra tu ubicación a sus destinatarios durante 60 minutos o hasta que lo canceles, incluso en pausa. Su notificación incluye tu posición. Guardamos las horas y los destinatarios de tu último SOS. Nunca contacta con los servicios de emergencia.",
      ],
      invitations: [
        "Invitaciones",
        "Quien tenga tu código puede ver tu nombre en la app. Un número de teléfono solo se guarda en tu invitación y nunca se usa para buscar a nadie. Las invitaciones valen 7 días y se borran tras unos 30.",
      ],
      visibility: [
        "Qué pueden notar los demás",
        "Si pausas o desactivas a alguien, verá «En pausa» y la app no le dirá cuál fue el motivo. Si eliminas a alguien, no recibe ningún aviso, pero desapareces de su círculo.",
      ],
      device: [
        "En tu teléfono",
        "Una copia de tu círculo, lugares y alertas recientes, para verlos sin conexión. Se borra al cerrar sesión. Incluye la última ubicación de cada persona.",
      ],
      processors: [
        "Quién trata tus datos",
        "Las cuentas y los datos se guardan en Google Firebase. No tienen cifrado de extremo a extremo. Las notificaciones pasan por nuestro servidor y por Apple o Google. Los mapas y las búsquedas de direcciones son de Apple o Google, que reciben las coordenadas o la dirección correspondientes.",
      ],
    },
    contact: [
      "Tus opciones",
      "Puedes exportar tus datos o eliminar tu cuenta en los Ajustes de la app. Para cualquier otra cosa, escríbenos.",
    ],
  },
  deletion: {
    title: "Eliminar tu cuenta",
    summary: "Eliminar tu cuenta de Porchlight es definitivo. No se puede deshacer.",
    inApp: [
      "En la app",
      "Abre Ajustes, elige «Eliminar cuenta» y escribe DELETE. La eliminación empieza de inmediato.",
    ],
    byEmail: ["Sin la app", "Escríbenos desde el correo de tu cuenta y pídenos que la eliminemos."],
    erased: [
      "Qué se borra",
      "Tu acceso, perfil, ubicación, conexiones, invitaciones, lugares y alertas, incluidas las alertas sobre ti en las bandejas de otras personas.",
    ],
    retained: [
      "Qué queda por poco tiempo",
      "Tu número de cuenta aleatorio se conserva alrededor de un día para que tus otros dispositivos no puedan restaurar nada. Los registros técnicos de nuestro proveedor caducan por separado. Las notificaciones ya entregadas siguen en los teléfonos hasta que se borren.",
    ],
  },
};
