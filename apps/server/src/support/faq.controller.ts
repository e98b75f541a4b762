import {
  faqDraftSchema,
  faqSchema,
  helpSchema,
  type Faq,
  type FaqDraft,
  type Help,
} from '@hecang/domain/support/faq.schema';
import { Body, Controller, Delete, Get, Inject, Post, Put } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Public } from '../platform/http/access';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { SETTINGS, type Settings } from '../platform/settings';
import type { AuditNote } from '../staff/audit.queries';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { deleteFaq, insertFaq, listFaqs, MAX_FAQS, updateFaq } from './faq.queries';

const noteOf =
  (action: string) =>
  (faq: Faq): AuditNote => ({ action, subject: faq.question, detail: faq.answer });

@Controller()
export class FaqController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
  ) {}

  @Get('support/help')
  @Public()
  @Replies(helpSchema)
  async getHelp(): Promise<Help> {
    return { hotline: this.settings.HOTLINE, faqs: await listFaqs(this.db) };
  }

  @Post('staff/faqs')
  @Staff('agent', 'operations')
  @Replies(faqSchema)
  addFaq(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: faqDraftSchema }) draft: FaqDraft,
  ): Promise<Faq> {
    return staff.audited(noteOf('新增常见问题'), async (tx) => {
      const faq = await insertFaq(tx, draft);
      if (!faq) throw new Refusal('FAQ_FULL', `常见问题最多 ${MAX_FAQS} 条，请先删除不用的`);
      return faq;
    });
  }

  @Put('staff/faqs/:id')
  @Staff('agent', 'operations')
  @Replies(faqSchema)
  changeFaq(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: faqDraftSchema }) draft: FaqDraft,
  ): Promise<Faq> {
    return staff.audited(noteOf('修改常见问题'), async (tx) =>
      orNotFound(await updateFaq(tx, id, draft), '问题'),
    );
  }

  @Delete('staff/faqs/:id')
  @Staff('agent', 'operations')
  @RepliesNothing()
  async removeFaq(@CurrentStaff() staff: StaffActor, @IdParam() id: string): Promise<void> {
    await staff.audited(noteOf('删除常见问题'), async (tx) =>
      orNotFound(await deleteFaq(tx, id), '问题'),
    );
  }
}
