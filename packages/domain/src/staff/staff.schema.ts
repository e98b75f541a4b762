import { z } from 'zod';
import { STAFF_ROLES } from './role.rules';

export const ACTIVATION_HOURS = 24;

const usernameSchema = z
  .string('请输入账号')
  .trim()
  .toLowerCase()
  .regex(/^[a-z][a-z0-9._-]{2,31}$/, '账号为 3 至 32 位字母、数字、点或横线，以字母开头');
const passwordSchema = z.string('请输入密码').min(1, '请输入密码').max(128, '密码最多 128 位');
const newPasswordSchema = passwordSchema.min(12, '密码至少 12 位');
const totpSchema = z.string('请输入动态码').regex(/^\d{6}$/, '动态码为 6 位数字');
const rolesSchema = z.array(z.enum(STAFF_ROLES), '请选择角色');

export const staffMemberSchema = z
  .object({
    id: z.string(),
    username: z.string(),
    name: z.string(),
    roles: rolesSchema,
    enabled: z.boolean(),
    activated: z.boolean(),
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const newStaffSchema = z.object({
  username: usernameSchema,
  name: z.string('请输入姓名').trim().min(1, '请输入姓名').max(20, '姓名最多 20 个字'),
  roles: rolesSchema.min(1, '请选择角色').max(STAFF_ROLES.length),
});
export type NewStaff = z.infer<typeof newStaffSchema>;

export const staffChangeSchema = newStaffSchema
  .omit({ username: true })
  .extend({ enabled: z.boolean() });
export type StaffChange = z.infer<typeof staffChangeSchema>;

export const staffSignInSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
  totp: totpSchema,
});
export type StaffSignIn = z.infer<typeof staffSignInSchema>;

export const invitationSchema = z.object({
  activationCode: z.string('请输入激活码').trim().min(1, '请输入激活码').max(64, '激活码不正确'),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** What an authenticator app needs: a URI to scan, or the secret to type. */
export const enrolmentSchema = z.object({
  username: z.string(),
  uri: z.string(),
  secret: z.string(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const credentialsSchema = z.object({ password: newPasswordSchema, totp: totpSchema });

export const activationSchema = invitationSchema.extend(credentialsSchema.shape);
export type Activation = z.infer<typeof activationSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
