import { codeSentSchema, type CodeSent } from '@hecang/domain/auth/auth.schema';
import {
  addressProofSchema,
  mailCodeRequestSchema,
  statementAddressSchema,
  type AddressProof,
  type MailCodeRequest,
  type StatementAddress,
} from '@hecang/domain/statement/statement.schema';
import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { Replies, RepliesNothing } from '../platform/http/route.decorators';
import { deleteAddress } from './address.queries';
import { StatementAddresses } from './statement-addresses';

@Controller('statements/address')
export class StatementAddressController {
  constructor(
    private readonly db: Database,
    private readonly addresses: StatementAddresses,
  ) {}

  @Get()
  @SignedIn()
  @Replies(statementAddressSchema)
  getStatementAddress(@UserId() userId: string): Promise<StatementAddress> {
    return this.addresses.read(userId);
  }

  @Post('code')
  @ActiveInvestor()
  @Replies(codeSentSchema)
  sendAddressCode(
    @UserId() userId: string,
    @Body({ schema: mailCodeRequestSchema }) { email }: MailCodeRequest,
  ): Promise<CodeSent> {
    return this.addresses.sendCode(userId, email);
  }

  @Post()
  @ActiveInvestor()
  @Replies(statementAddressSchema)
  verifyStatementAddress(
    @UserId() userId: string,
    @Body({ schema: addressProofSchema }) proof: AddressProof,
  ): Promise<StatementAddress> {
    return this.addresses.verify(userId, proof);
  }

  @Delete()
  @ActiveInvestor()
  @RepliesNothing()
  removeStatementAddress(@UserId() userId: string): Promise<void> {
    return deleteAddress(this.db, userId);
  }
}
