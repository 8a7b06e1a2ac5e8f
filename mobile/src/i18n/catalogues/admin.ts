export const en = {
  /** By route name. */
  about: {
    Inbox: 'Approve applications and requests',
    Dashboard: 'Figures and growth',
    ManagePeople: 'Add, edit and archive people',
    ManageFamilies: 'Names, photos and who belongs',
    ManageGroups: 'Members and leaders',
    Announce: 'Send a message to everyone or a group',
    Csv: 'Spreadsheets in CSV',
    PaperDirectory: 'Print the directory, or save it as a PDF',
    Invitations: 'Invite those who are listed, and see who has joined',
    Users: 'Who can sign in, and who is an admin',
    Visibility: 'What members can see',
    Church: 'Name, time zone and join code',
    ActionLog: 'Who changed what, and when',
  },

  joinCode: 'Join code',
  joinCodeHint: 'New members sign in and type this code. You then approve them in the Inbox.',
  renewCode: 'Make a new code',
  renewTitle: 'Make a new join code?',
  renewMessage:
    'The present code stops working at once. Members and waiting applications are not affected.',
  renewed: 'The join code is new',

  field: 'Field',
  seenBy: { member: 'Members', admin: 'Admins' },
  canSee: { member: 'Members see: {{field}}', admin: 'Admins see: {{field}}' },
  visible: 'Visible',
  hidden: 'Hidden',
  always: 'Always',
  saving: 'Saving…',
  visibilityIntro:
    'A hidden field leaves members’ devices the next time they connect. Members still see their own details, and never see anyone else’s year of birth.',
  hideBirthdaysTitle: 'Hide birthdays from members?',
  hideBirthdaysMessage:
    'Members lose the birthday alerts that they chose. Showing birthdays again does not bring those back.',
  hideBirthdays: 'Hide birthdays',

  searchUsers: 'Search by name or e-mail',
  show: 'Show',
  shown: { all: 'Everyone', admins: 'Admins', suspended: 'Suspended' },
  noUsers: 'No users found',
  you: 'You',
  status: { active: 'Active', suspended: 'Suspended' },
  notLinked: 'Not linked to a person',
  pickPerson: 'Who is {{email}}?',
  /** What an admin can do to a user: its button, the question that it asks and the outcome. */
  account: {
    promote: {
      action: 'Make admin',
      title: 'Make {{name}} an admin?',
      message: 'Admins see every field and can change or erase anything in the directory.',
      done: '{{name}} is now an admin',
    },
    demote: {
      action: 'Remove admin role',
      title: 'Remove the admin role from {{name}}?',
      message: 'This account keeps the directory, but loses the admin pages and the hidden fields.',
      done: '{{name}} is no longer an admin',
    },
    suspend: {
      action: 'Suspend',
      title: 'Suspend {{name}}?',
      message:
        'This account is signed out everywhere and cannot sign in until an admin reactivates it. The person stays in the directory.',
      done: '{{name}} is suspended',
    },
    reactivate: {
      action: 'Reactivate',
      title: 'Reactivate {{name}}?',
      message: 'This account can sign in and read the directory again.',
      done: '{{name}} can sign in again',
    },
    signOut: {
      action: 'Sign out all devices',
      title: 'Sign {{name}} out everywhere?',
      message:
        'Each device erases its copy of the directory when it next connects. Signing in again is still possible.',
      done: '{{name}} is signed out everywhere',
    },
    cancelMove: {
      action: 'Cancel address change',
      title: 'Keep {{email}}?',
      message: 'The new address will no longer open this account.',
      done: 'The account stays with {{email}}',
    },
    link: {
      action: 'Link to person',
      title: 'Link {{email}} to {{person}}?',
      message:
        'This account will see all details of {{person}} and can ask to change them. Any change that it asked for before is withdrawn.',
      done: '{{email}} is linked to {{person}}',
    },
    unlink: {
      action: 'Unlink person',
      title: 'Unlink {{email}} from {{name}}?',
      message:
        'This account keeps the directory, but has no profile of its own. Any change that it asked for is withdrawn.',
      done: '{{email}} is no longer linked',
    },
  },
  move: {
    action: 'Change sign-in address',
    intro:
      'Type the new address of {{name}}. The account moves when someone signs in with it, within a week, and its other devices are then signed out.',
    begin: 'Start the change',
    begun: 'The account moves when {{email}} signs in',
  },
  changeLink: 'Change linked person',
  ownAccount: 'This is your own account.',

  activeMembers: 'Active members',
  pendingItems: 'Pending items',
  groupCount: 'Groups',
  growth: 'New members per month',
  growthTotal_one: '{{count}} person joined in the last 12 months.',
  growthTotal_other: '{{count}} people joined in the last 12 months.',
  growthHint: 'Counted by join date. People without one are left out.',
  backups: 'Backups',
  lastBackup: 'Last good backup: {{moment}}',
  backupIsOld: 'That is more than two days ago. Ask whoever runs the server to check the backups.',
  noBackup:
    'No backup is on record yet. If this still shows tomorrow, tell whoever runs the server.',
};

export const es: typeof en = {
  about: {
    Inbox: 'Aprueba ingresos y cambios',
    Dashboard: 'Cifras y crecimiento',
    ManagePeople: 'Añade, edita y archiva personas',
    ManageFamilies: 'Nombres, fotos e integrantes',
    ManageGroups: 'Miembros y líderes',
    Announce: 'Envía un mensaje a todos o a un grupo',
    Csv: 'Hojas de cálculo en CSV',
    PaperDirectory: 'Imprime el directorio o guárdalo en PDF',
    Invitations: 'Invita a quienes figuran y mira quién ya entró',
    Users: 'Quién puede entrar y quién administra',
    Visibility: 'Qué pueden ver los miembros',
    Church: 'Nombre, zona horaria y código',
    ActionLog: 'Quién cambió qué, y cuándo',
  },

  joinCode: 'Código de la iglesia',
  joinCodeHint:
    'Los nuevos miembros inician sesión y escriben este código. Luego los apruebas en Solicitudes.',
  renewCode: 'Crear otro código',
  renewTitle: '¿Crear otro código?',
  renewMessage:
    'El código actual deja de servir de inmediato. No afecta a los miembros ni a las solicitudes pendientes.',
  renewed: 'El código es nuevo',

  field: 'Dato',
  seenBy: { member: 'Miembros', admin: 'Admins.' },
  canSee: { member: 'Los miembros ven: {{field}}', admin: 'Los administradores ven: {{field}}' },
  visible: 'Visible',
  hidden: 'Oculto',
  always: 'Siempre',
  saving: 'Guardando…',
  visibilityIntro:
    'Un dato oculto se borra de los dispositivos de los miembros la próxima vez que se conectan. Cada miembro sigue viendo sus propios datos, y nunca ve el año de nacimiento de los demás.',
  hideBirthdaysTitle: '¿Ocultar los cumpleaños a los miembros?',
  hideBirthdaysMessage:
    'Los miembros pierden los avisos de cumpleaños que eligieron. No se recuperan al volver a mostrarlos.',
  hideBirthdays: 'Ocultar cumpleaños',

  searchUsers: 'Buscar por nombre o correo',
  show: 'Mostrar',
  shown: { all: 'Todos', admins: 'Admins.', suspended: 'Suspendidos' },
  noUsers: 'No se encontraron usuarios',
  you: 'Tú',
  status: { active: 'Activa', suspended: 'Suspendida' },
  notLinked: 'Sin persona vinculada',
  pickPerson: '¿Quién es {{email}}?',
  account: {
    promote: {
      action: 'Hacer administrador',
      title: '¿Dar a {{name}} el rol de administrador?',
      message: 'Los administradores ven todos los datos y pueden cambiarlos o borrarlos.',
      done: '{{name}} ya tiene el rol de administrador',
    },
    demote: {
      action: 'Quitar rol de administrador',
      title: '¿Quitar a {{name}} el rol de administrador?',
      message:
        'Esta cuenta conserva el directorio, pero pierde las páginas de gestión y los datos ocultos.',
      done: '{{name}} ya no tiene el rol de administrador',
    },
    suspend: {
      action: 'Suspender',
      title: '¿Suspender a {{name}}?',
      message:
        'Se cierran todas las sesiones de esta cuenta, y no podrá entrar hasta que un administrador la reactive. La persona sigue en el directorio.',
      done: 'Se suspendió a {{name}}',
    },
    reactivate: {
      action: 'Reactivar',
      title: '¿Reactivar a {{name}}?',
      message: 'Esta cuenta podrá volver a entrar y a leer el directorio.',
      done: '{{name}} puede volver a entrar',
    },
    signOut: {
      action: 'Cerrar todas las sesiones',
      title: '¿Cerrar todas las sesiones de {{name}}?',
      message:
        'Cada dispositivo borra su copia del directorio la próxima vez que se conecta. Se puede volver a iniciar sesión.',
      done: 'Se cerraron las sesiones de {{name}}',
    },
    cancelMove: {
      action: 'Cancelar el cambio de correo',
      title: '¿Mantener {{email}}?',
      message: 'El nuevo correo ya no abrirá esta cuenta.',
      done: 'La cuenta sigue con {{email}}',
    },
    link: {
      action: 'Vincular a persona',
      title: '¿Vincular {{email}} a {{person}}?',
      message:
        'Esta cuenta verá todos los datos de {{person}} y podrá pedir que se cambien. Se retira cualquier cambio que haya pedido antes.',
      done: 'Se vinculó {{email}} a {{person}}',
    },
    unlink: {
      action: 'Desvincular persona',
      title: '¿Desvincular {{email}} de {{name}}?',
      message:
        'Esta cuenta conserva el directorio, pero queda sin perfil propio. Se retira cualquier cambio que haya pedido.',
      done: 'Se desvinculó {{email}}',
    },
  },
  move: {
    action: 'Cambiar el correo de acceso',
    intro:
      'Escribe el nuevo correo de {{name}}. La cuenta cambia cuando alguien inicie sesión con él, antes de una semana, y entonces se cierra la sesión en sus otros dispositivos.',
    begin: 'Iniciar el cambio',
    begun: 'La cuenta cambiará cuando {{email}} inicie sesión',
  },
  changeLink: 'Cambiar persona vinculada',
  ownAccount: 'Esta es tu propia cuenta.',

  activeMembers: 'Miembros activos',
  pendingItems: 'Pendientes',
  groupCount: 'Grupos',
  growth: 'Nuevos miembros por mes',
  growthTotal_one: 'En los últimos 12 meses ingresó {{count}} persona.',
  growthTotal_other: 'En los últimos 12 meses ingresaron {{count}} personas.',
  growthHint: 'Se cuenta por fecha de ingreso. Quien no la tiene queda fuera.',
  backups: 'Copias de seguridad',
  lastBackup: 'Última copia correcta: {{moment}}',
  backupIsOld:
    'Fue hace más de dos días. Pide a quien administra el servidor que revise las copias.',
  noBackup:
    'Aún no consta ninguna copia. Si mañana sigue igual, avisa a quien administra el servidor.',
};
