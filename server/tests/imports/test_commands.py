from sqlalchemy import func, select

from repbook.accounts.models import Account, DailyBalance, Position
from repbook.activity.models import Activity, Order
from repbook.clients.models import Client
from repbook.database import db

FILES = {
    "clients": "client_id,rep_code,full_name\nK-1,{rep_code},Dana Whitfield\n",
    "accounts": "account_number,client_id,registration,deposit_eligible\n00441122,K-1,IRA,yes\n",
    "balances": "account_number,date,total,cash\n00441122,2026-03-02,1100.00,100.00\n",
    "positions": "account_number,symbol,market_value\n00441122,VTI,1000.00\n",
    "activity": "account_number,trade_date,kind,amount\n00441122,2026-03-02,Fee,-5.00\n",
    "orders": "account_number,order_id,symbol,side,quantity,order_type,status,placed_at\n"
    "00441122,O-1,VTI,Buy,4,Market,Open,2026-03-02T15:00:00Z\n",
}


def test_import_all(advisor, run_cli, tmp_path):
    for kind, content in FILES.items():
        (tmp_path / f"{kind}.csv").write_text(content.format(rep_code=advisor.rep_code))

    for _ in range(2):
        run_cli("import", "all", tmp_path, catch_exceptions=False)

    for model in (Client, Account, DailyBalance, Position, Activity, Order):
        assert db.session.scalar(select(func.count()).select_from(model)) == 1
