export const roleOptions = (t, roles) =>
  roles.map(value => ({
    value,
    title: t(`team.roles.${value}`),
    detail: t(`team.roleTexts.${value}`),
  }));
