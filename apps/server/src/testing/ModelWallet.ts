import { LIMITS } from '@photovideo/domain'

interface Account {
  /** What the wallet would hold if every open hold were refunded. */
  worth: number
  starterLeft: number
  holds: Map<string, number>
}

/** The wallet's rules with no database, for the simulation to compare the server against. */
export class ModelWallet {
  private joined: ModelWallet | undefined
  private readonly own: Account = {
    worth: LIMITS.starterCredits,
    starterLeft: LIMITS.starterCredits,
    holds: new Map()
  }

  private get account(): Account {
    return this.joined?.account ?? this.own
  }

  get credits() {
    const { worth, holds } = this.account
    return [...holds.values()].reduce((left, held) => left - held, worth)
  }

  add(credits: number) {
    this.account.worth += credits
  }

  hold(jobId: string, cost: number) {
    this.account.holds.set(jobId, cost)
  }

  settle(jobId: string, status: 'succeeded' | 'refunded') {
    const { account } = this
    const spent = status === 'succeeded' ? account.holds.get(jobId)! : 0
    account.holds.delete(jobId)
    account.worth -= spent
    account.starterLeft = Math.max(0, account.starterLeft - spent)
  }

  /** False if the two are one already. Holds that the joined wallet cannot pay are not modelled. */
  join(other: ModelWallet): boolean {
    if (this.joined) return this.joined.join(other)
    if (this.own === other.account) return false
    other.add(this.own.worth - this.own.starterLeft)
    this.own.holds.forEach((cost, jobId) => other.hold(jobId, cost))
    this.joined = other
    return true
  }
}
