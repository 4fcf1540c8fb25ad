export { initialsOf } from '@cantera/domain/wording/initials';
export { dotted } from '@cantera/domain/wording/locale';
