import type {
  ManagedPortfolio,
  NewPortfolio,
  NewVersion,
  PortfolioSettings,
} from '@hecang/domain/portfolio/publishing.schema';
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../platform/database/sql';
import { orNotFound } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import type { AuditNote } from '../staff/audit.queries';
import type { StaffActor } from '../staff/staff-actor';
import { findInstitution } from './institution.queries';
import { findManagedPortfolio, insertPortfolio, updatePortfolio } from './portfolio.queries';
import { PublishVersionUseCase } from './publish-version.usecase';
import { refuseTakenName } from './refuse-taken-name';
import { requirePortfolio } from './require-portfolio';

/** Staff's changes to portfolios. Each is audited, and shows on investors' open screens. */
@Injectable()
export class PortfolioEditor {
  constructor(
    private readonly live: LiveEvents,
    private readonly publishVersion: PublishVersionUseCase,
  ) {}

  add(staff: StaffActor, portfolio: NewPortfolio): Promise<ManagedPortfolio> {
    const { name, components, institutionId } = portfolio;
    return this.save(staff, { action: '新增组合' }, async (tx) => {
      orNotFound(await findInstitution(tx, institutionId), '机构');
      const id = await insertPortfolio(tx, portfolio);
      const first = { version: 1, components, reason: '组合成立，建立初始配置。' };
      await this.publishVersion.execute(tx, { id, name }, first);
      return id;
    });
  }

  change(staff: StaffActor, id: string, settings: PortfolioSettings): Promise<ManagedPortfolio> {
    const detail = `${settings.onSale ? '在售' : '已下架'}，${settings.minAmount} 元起购`;
    return this.save(staff, { action: '修改组合', detail }, async (tx) => {
      await updatePortfolio(tx, id, settings);
      return id;
    });
  }

  publish(staff: StaffActor, id: string, next: NewVersion): Promise<ManagedPortfolio> {
    const detail = `第 ${next.version} 版：${next.reason}`;
    return this.save(staff, { action: '发布调仓', detail }, async (tx) => {
      await this.publishVersion.execute(tx, await requirePortfolio(tx, id), next);
      return id;
    });
  }

  private save(
    staff: StaffActor,
    note: AuditNote,
    write: (tx: Transaction) => Promise<string>,
  ): Promise<ManagedPortfolio> {
    return staff.audited(
      (saved: ManagedPortfolio) => ({ ...note, subject: `组合 ${saved.name}` }),
      async (tx) => {
        const id = await write(tx).catch(refuseTakenName);
        await this.live.toEveryone(tx, '/portfolios');
        return orNotFound(await findManagedPortfolio(tx, id), '组合');
      },
    );
  }
}
