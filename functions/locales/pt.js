export const pt = {
  push: {
    titles: {
      arrive: (name, place) => `${name} chegou a ${place}`,
      leave: (name, place) => `${name} saiu de ${place}`,
      sos: (name) => `${name} enviou um SOS`,
      accepted: (name) => `${name} entrou no seu círculo`,
      lowBattery: (name) => `A bateria de ${name} está fraca`,
    },
    body: "Toque para abrir o Porchlight.",
    sosBody: "Toque para ver como a pessoa está. Os serviços de emergência não foram chamados.",
  },
  invite: {
    title: "Você recebeu um convite para um círculo",
    summary:
      "Com o Porchlight, família e amigos se veem em um mapa privado. Ninguém vê sua localização até você decidir compartilhá-la.",
    openApp: "Abrir no Porchlight",
    install: ["Ainda não tem o app?", "Instale o Porchlight, crie sua conta e digite este código."],
  },
  notFound: {
    title: "Este link não funciona",
    summary: "Confira se você copiou o link inteiro ou peça um novo convite.",
  },
  privacy: {
    title: "Privacidade e segurança",
    summary:
      "Só vê sua localização quem você escolher, e você pode mudar de ideia a qualquer momento. O Porchlight não tem anúncios nem análise de uso.",
    sections: {
      account: [
        "Sua conta",
        "Guardamos seu e-mail, nome, idioma, conexões, apelidos, escolhas de compartilhamento e lugares salvos, além dos identificadores que enviam notificações aos seus celulares.",
      ],
      location: [
        "Sua localização",
        "Enquanto você compartilha, inclusive em segundo plano, guardamos apenas sua última posição, com horário, precisão e estado da bateria. Não há histórico de trajetos. Pausar apaga essa posição, a menos que seu SOS esteja ativo. Se você estiver sem internet, a pausa vale quando a conexão voltar e você abrir o Porchlight.",
      ],
      alerts: [
        "Alertas",
        "Quem pode ver você pode receber alertas quando você chega aos lugares dessa pessoa ou sai deles, ou quando sua bateria está fraca. O app mostra esses lugares a você. De cada um, guardamos se você está lá e o último alerta. Os alertas da caixa de entrada não contêm coordenadas e são apagados após cerca de 30 dias.",
      ],
      sos: [
        "SOS",
        "Um SOS mostra sua localização aos destinatários por 60 minutos ou até você cancelar, mesmo em pausa. A notificação inclui sua posição. Guardamos os horários e os destinatários do seu último SOS. Ele nunca aciona os serviços de emergência.",
      ],
      invitations: [
        "Convites",
        "Quem tiver seu código pode ver seu nome no app. Um número de telefone fica apenas no seu convite e nunca é usado para encontrar alguém. Os convites valem por 7 dias e são apagados após cerca de 30.",
      ],
      visibility: [
        "O que os outros podem notar",
        "Se você pausar ou desativar alguém, a pessoa vê “Pausado”, e o app não informa o motivo. Se você remover alguém, a pessoa não é notificada, mas você some do círculo dela.",
      ],
      device: [
        "No seu celular",
        "Uma cópia do seu círculo, lugares e alertas recentes, para aparecerem sem internet. Sair da conta apaga essa cópia. Ela inclui a última localização de cada pessoa.",
      ],
      processors: [
        "Quem trata seus dados",
        "As contas e os dados ficam no Google Firebase. Eles não têm criptografia de ponta a ponta. As notificações passam pelo nosso servidor e pela Apple ou pelo Google. Os mapas e as buscas de endereço vêm da Apple ou do Google, que recebem as coordenadas ou o endereço em questão.",
      ],
    },
    contact: [
      "Suas escolhas",
      "Você pode exportar seus dados ou excluir sua conta nas configurações do app. Para outros assuntos, escreva para nós.",
    ],
  },
  deletion: {
    title: "Excluir sua conta",
    summary: "A exclusão da sua conta do Porchlight é permanente. Não é possível desfazê-la.",
    inApp: [
      "No app",
      "Abra as configurações, escolha “Excluir conta” e digite DELETE. A exclusão começa na hora.",
    ],
    byEmail: ["Sem o app", "Escreva para nós a partir do e-mail da sua conta e peça a exclusão."],
    erased: [
      "O que é apagado",
      "Seu login, perfil, localização, conexões, convites, lugares e alertas, inclusive os alertas sobre você na caixa de entrada de outras pessoas.",
    ],
    retained: [
      "O que fica por pouco tempo",
      "O número aleatório da sua conta fica guardado por cerca de um dia, para que seus outros aparelhos não restaurem nada. Os registros técnicos do nosso provedor expiram separadamente. As notificações já entregues ficam nos celulares até serem apagadas.",
    ],
  },
};
