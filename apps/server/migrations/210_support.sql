CREATE SEQUENCE support_tickets;

-- One lasting chat for each user. With `auto` and `closed` the FAQ answers.
CREATE TABLE support_chats (
  user_id bigint PRIMARY KEY REFERENCES users,
  status text NOT NULL DEFAULT 'auto' CHECK (status IN ('auto', 'waiting', 'active', 'closed')),
  agent_id bigint REFERENCES staff CHECK (agent_id IS NOT NULL OR status <> 'active'),
  -- Drawn at each change of status, so it orders the queue.
  ticket bigint NOT NULL DEFAULT nextval('support_tickets'),
  status_since timestamptz,
  -- Real time. Set while an agent's reply has not reached the app.
  undelivered_since timestamptz
);
CREATE INDEX support_chats_status ON support_chats (status, ticket);
CREATE INDEX support_chats_undelivered ON support_chats (undelivered_since)
  WHERE undelivered_since IS NOT NULL;

CREATE TABLE support_messages (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id bigint NOT NULL REFERENCES support_chats,
  sender text NOT NULL CHECK (sender IN ('investor', 'auto', 'agent', 'system')),
  agent_id bigint REFERENCES staff,
  -- Made by the sender's device, so that a resend is recognised.
  client_id text,
  text text NOT NULL,
  order_id bigint,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, sender, client_id)
);

CREATE TABLE faqs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  category text NOT NULL,
  question text NOT NULL,
  keywords text[] NOT NULL,
  answer text NOT NULL
);

INSERT INTO faqs (category, question, keywords, answer) VALUES
('买入', '买入基金后什么时候确认？', '{买入,申购,确认,份额,多久,看不到持仓}',
 '交易日 15:00 前提交的买入按当天净值计算，之后提交的按下一个交易日计算。多数基金再过一个交易日确认份额，QDII 和 FOF 会晚一至两个交易日。预计确认日期可在交易详情中查看。'),
('买入', '申购费怎么算？', '{申购费,手续费,费率,一折,折扣,买入}',
 '多数基金的申购费是标准费率的一折，从买入金额中扣除。例如标准费率 1.5% 的基金，买入 10,000 元收 15 元。少数基金不参加优惠，买入页会在您确认前显示实际费用。'),
('买入', '可以撤单吗？', '{撤单,撤销,取消,买错,退款}',
 '在交易所属交易日的 15:00 前，可以在交易详情中撤单。买入撤单后，款项连同手续费全额退回原付款方式；过了 15:00 就不能再撤。'),
('买入', '订单为什么一直没有确认？', '{没确认,没有确认,未确认,还没,等待净值,订单}',
 '通常是基金公司还没有公布交易当日的净值，公布后会自动确认，价格仍按交易当日计算。净值持续缺失五个交易日，订单会失败，款项全额退回。具体原因会写在交易详情里。'),
('买入', '为什么有的基金不能买？', '{不能买,买不了,暂停申购,限购,限额}',
 '常见原因有基金暂停申购、已达单日限额、以美元计价或近期没有公布净值。基金详情页会写明具体原因。'),
('卖出', '赎回的钱什么时候到账？', '{赎回,卖出,到账,多久,几天}',
 '赎回到活钱仓，确认当天到账，多数基金是下一个交易日。赎回到银行卡要再等两个交易日，QDII 基金在交易日之后第七个交易日到账。'),
('卖出', '赎回费怎么算？', '{赎回费,赎回,卖出,手续费,费率,持有天数}',
 '赎回费按每笔份额的持有天数分档收取，先买入的先卖出。持有不满 7 天一般收 1.5%，持有越久越低，货币基金不收。赎回页会在您确认前估算费用。'),
('卖出', '什么是基金转换？', '{转换,换成,换基金}',
 '转换是卖出一只基金，同时用所得买入另一只，可以跨基金公司。两边按同一天的净值计算并一起确认，费用是转出基金的赎回费加转入基金的申购费。'),
('活钱仓', '活钱仓取现多久到账？有限额吗？', '{活钱仓,转出,提现,取现,取钱,快速,限额,到账}',
 '快速取现全天可用，即时到账，每人每天最多 10,000 元。普通取现没有这个限额，交易日 15:00 前提交的在下一个交易日到账。两种方式都不收手续费。'),
('活钱仓', '活钱仓的收益怎么算？', '{活钱仓,收益,七日年化,万份,利息,转入,充值}',
 '交易日 15:00 前充值，从下一个交易日开始计算收益，节假日也有，每天早上发放前一天的收益。七日年化由最近七天的收益折算而来，历史收益不代表未来表现。'),
('理财与定投', '短期理财可以提前取出吗？', '{定期,理财,固收,提前,到期,取出}',
 '不可以。短期理财和固收产品的利率在买入时锁定，到期当天本金和收益自动回到活钱仓，遇节假日也不顺延，买入和到期都不收费。'),
('理财与定投', '怎样暂停或恢复定投？', '{定投,暂停,恢复,终止,停止}',
 '在定投计划的详情页点“暂停”，可以选择手动恢复、到指定日期恢复，或净值低于某个值时自动恢复。自动恢复在交易日收盘后进行，错过的期数不会补扣。在同一页也可以跳过一期或终止计划，已买入的份额不受影响。'),
('理财与定投', '定投扣款失败怎么办？', '{定投,扣款,失败,余额不足}',
 '活钱仓不够扣款时，我们会在前一晚提醒您。余额不足时当期不会买入，我们会通知您，下一期照常扣款。连续三期余额不足，计划会自动暂停，补足余额后可以手动恢复。'),
('净值与收益', '估值和净值有什么区别？', '{估值,估算,净值,不准,不一样,更新}',
 '估值是交易日 9:30 至 15:00 根据行情推算的参考值。净值由基金公司在收盘后公布，一般在当天晚上更新。买卖一律按净值计算。'),
('净值与收益', '基金分红会发到哪里？', '{分红,红利,再投资}',
 '默认以现金发到活钱仓。也可以在持仓详情里改为红利再投资，按除息日净值换成份额，不收手续费。分红后净值会相应下降，总资产不变。'),
('账户与安全', '忘记交易密码或被锁定了怎么办？', '{密码,交易密码,忘记,忘了,锁定,输错,重置}',
 '连续输错五次，交易会锁定 3 小时。忘记密码时，可在“我的”页面用短信验证码、身份证号和银行卡号重置。为保障资金安全，重置后 24 小时内不能转出到银行卡。'),
('账户与安全', '手机丢了或手机号不用了怎么办？', '{手机,手机号,换号,丢了,丢失,换绑}',
 '还能登录时，可在“我的”页面更换手机号。无法登录时，请先到银行更新预留手机号，再拨打客服热线，核实身份后为您换绑，换绑后 24 小时内不能转出到银行卡。手机丢失请立即来电冻结账户。'),
('账户与安全', '怎样更换银行卡？', '{银行卡,换卡,绑卡,解绑,添加}',
 '在“我的”页面的银行卡中添加新卡并设为主卡，再移除旧卡。只能使用本人名下的银行卡。'),
('账户与安全', '账户被冻结了怎么办？', '{冻结,解冻}',
 '冻结期间可以查看资产，但不能交易，定投和自动跟投也会停止。请点“转人工”或拨打客服热线，核实情况后为您处理。'),
('账户与安全', '为什么要重新做风险测评？', '{风险测评,测评,风险等级,过期,不匹配}',
 '风险测评的有效期是一年，过期后需要重新测评才能买入，赎回和取现不受影响。买入高于您风险等级的产品时，需要您另行确认。'),
('账户与安全', '怎样才能购买私募基金？', '{私募,合格投资者,高净值,认证}',
 '需要先通过合格投资者认证：金融资产不低于 300 万元，或年收入不低于 50 万元，并上传证明。私募基金 100 万元起购，提交后有 24 小时冷静期。');
