import { nth, words } from '../dice';

/** Each is followed by 基金 in the company's name, and begins the names of its funds. */
export const BRANDS = words(`
  青岚 松泉 观澜 澄江 星野 远汀 南屏 砺石 云岫 望舒 禾盈 栖霞 沧浪 知秋 澹台 鹿鸣 晴川 扶摇 临溪 承露
  听涛 岚山 映雪 秋浦 春岸 平澜 明岫 若谷 静川 怀远 立衡 致衡 嘉树 润泽 安澜 容川 问渠 行简 敦行 慎思
  景初 元亭 和光 清晏 长汀 曲江 北辰 西岭 东篱 中泠 锦屏 玉衡 天枢 云栖 竹溪 梅溪 兰亭 枫桥 柳浪 桐庐`);

export const MANAGERS_PER_COMPANY = 12;

// The two lengths share no factor, so no two managers share a name.
const SURNAMES = [...'王李张刘陈杨赵黄周吴徐孙胡朱高林何郭马罗梁宋郑谢韩唐冯董萧程曹'];
const GIVEN_NAMES = words(`
  明远 思源 若溪 嘉树 文博 雅楠 昊 书恒 静怡 立诚 晓峰 婧 子谦 亦舒 承宇 海宁 可欣 睿 景行 慧敏
  志衡 予安 振华 梦洁 骁 启航 雪松 佳颖 一鸣 宇澄 岚 维桢`);

export const managerName = (serial: number): string =>
  nth(SURNAMES, serial * 7) + nth(GIVEN_NAMES, serial);
