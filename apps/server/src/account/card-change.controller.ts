import { passwordProofSchema, type PasswordProof } from '@hecang/domain/account/trade-proof.schema';
import { addCardSchema, type AddCardRequest } from '@hecang/domain/payment/bank-card.schema';
import { Body, Controller, Post } from '@nestjs/common';
import { UserId } from '../auth/session.decorators';
import { IdParam, RepliesNothing } from '../platform/http/route.decorators';
import { ActiveInvestor } from './active-investor.guard';
import { AddCardUseCase } from './add-card.usecase';
import { ChooseMainCardUseCase } from './choose-main-card.usecase';
import { RemoveCardUseCase } from './remove-card.usecase';

@ActiveInvestor()
@Controller('cards')
export class CardChangeController {
  constructor(
    private readonly add: AddCardUseCase,
    private readonly remove: RemoveCardUseCase,
    private readonly chooseMain: ChooseMainCardUseCase,
  ) {}

  @Post()
  @RepliesNothing()
  addCard(
    @UserId() userId: string,
    @Body({ schema: addCardSchema }) request: AddCardRequest,
  ): Promise<void> {
    return this.add.execute(userId, request);
  }

  @Post(':id/remove')
  @RepliesNothing()
  removeCard(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: passwordProofSchema }) proof: PasswordProof,
  ): Promise<void> {
    return this.remove.execute(userId, id, proof);
  }

  @Post(':id/main')
  @RepliesNothing()
  chooseMainCard(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: passwordProofSchema }) proof: PasswordProof,
  ): Promise<void> {
    return this.chooseMain.execute(userId, id, proof);
  }
}
